import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>()(
  () => ({ request: null }),
);

export function resolveDialog(isConfirmed: boolean): void {
  const { request } = useDialogStore.getState();
  useDialogStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Resolves to true when the user confirms. A dialog that is still open is cancelled first. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  resolveDialog(false);
  Keyboard.dismiss();
  return new Promise(resolve =>
    useDialogStore.setState({ request: { ...options, resolve } }),
  );
}
