import { create } from 'zustand';

/** While count is above zero, the screens behind the sheets are hidden from screen readers. */
export const useOpenSheetsStore = create(() => ({ count: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useOpenSheetsStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheetsStore.setState(({ count }) => ({ count: count - 1 }));
}
