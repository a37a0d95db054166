import type { Connectivity } from '@/services/connectivity';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};
