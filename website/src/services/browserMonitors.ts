import type { AppStateMonitor, NetworkMonitor } from '@vitrine/client';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    const reportState = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};
