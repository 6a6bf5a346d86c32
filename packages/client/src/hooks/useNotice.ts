import { useStore } from 'zustand';
import type { Notice } from '../session/notice';
import { useSession } from './ClientProvider';

/** For the view that shows notices. Any code can call `session.showNotice`. */
export function useNotice(): { notice: Notice | null; dismissNotice: () => void } {
  const { noticeStore, dismissNotice } = useSession();
  return { notice: useStore(noticeStore, (state) => state.notice), dismissNotice };
}
