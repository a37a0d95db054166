import { create } from 'zustand';
import { describeError } from '@/api/errors';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { id: number; message: string; action?: ToastAction } | null;
  /** The height that the focused screen's footer, the tab bar or the home indicator takes at the bottom. */
  bottomBarHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomBarHeight: 0 }));

let nextToastId = 0;

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

/** Has no effect when a newer toast has replaced the toast with toastId. */
export function dismissToast(toastId: number): void {
  useToastStore.setState(({ toast }) => ({ toast: toast?.id === toastId ? null : toast }));
}

export function clearToast(): void {
  useToastStore.setState({ toast: null });
}

export function setBottomBarHeight(bottomBarHeight: number): void {
  useToastStore.setState({ bottomBarHeight });
}

export function showErrorToast(error: Error): void {
  showToast(describeError(error));
}
