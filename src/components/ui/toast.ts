import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'success' | 'danger' | 'info';
  actionLabel?: string;
  onAction?: () => void;
}

interface ToastState {
  toast: (ToastOptions & { message: string }) | null;
  /** Mounted hosts, oldest first. Only the last one draws, since a sheet covers the others. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>()(() => ({
  toast: null,
  hostIds: [],
}));

/** Replaces the current toast. The default tone is `success`. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters `hostId`. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds, toast }) => {
      const remainingIds = hostIds.filter(id => id !== hostId);
      return {
        hostIds: remainingIds,
        toast: remainingIds.length > 0 ? toast : null,
      };
    });
}
