import { create } from 'zustand';
import { describeError } from '../i18n/describeError';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  caption?: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  const { message, code } = describeError(error);
  showToast({ message, caption: code, tone: 'danger' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
