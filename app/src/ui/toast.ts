import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastOptions {
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export interface Toast extends ToastOptions {
  text: string;
  /** The dialogs that were open when the toast was raised and still are, outermost first. */
  dialogIds: string[];
}

const DEFAULT_DURATION_MS = 5000;

export const useToast = create<Toast | null>(() => null);
const openDialogIds = new Set<string>();
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export const dismissToast = (): void => useToast.setState(null, true);

/** Shows `text` for `options.durationMs`, with an optional action button. Replaces the current toast. */
export function toast(text: string, options?: ToastOptions): void {
  useToast.setState({ text, ...options, dialogIds: [...openDialogIds] }, true);
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, options?.durationMs ?? DEFAULT_DURATION_MS);
}

function unregisterDialog(dialogId: string): void {
  openDialogIds.delete(dialogId);
  const current = useToast.getState();
  if (current) useToast.setState({ dialogIds: current.dialogIds.filter((id) => id !== dialogId) });
}

/** Registers a dialog as open for as long as the caller is mounted, and returns its id. */
export function useDialogId(): string {
  const dialogId = useId();
  useEffect(() => {
    openDialogIds.add(dialogId);
    return () => unregisterDialog(dialogId);
  }, [dialogId]);
  return dialogId;
}
