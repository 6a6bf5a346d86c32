import { createStore } from 'zustand/vanilla';

/** A short message that the app and the website show as a toast. */
export interface Notice {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function createNoticeCenter() {
  const noticeStore = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    noticeStore,
    /** Replaces the current notice. The view that shows it dismisses it. */
    showNotice: (notice: Notice) => noticeStore.setState({ notice }),
    dismissNotice: () => noticeStore.setState({ notice: null }),
  };
}
