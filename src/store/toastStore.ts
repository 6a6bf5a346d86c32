import { create } from 'zustand';

/** The height of the visible toast, or 0. The floating button moves up by it. */
export const useToastHeight = create<number>(() => 0);
