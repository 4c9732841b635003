import { createStore } from 'zustand/vanilla';
import type { Tone } from '@/shared/theme/tokens';
import { errorText } from '../locales/errorText';

export const toastStore = createStore<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

/** Shows a line for a few seconds. Whatever the cashier must act on belongs in a `Notice`, which stays. */
export function showToast(message: string, tone: Tone = 'success'): void {
  toastStore.setState({ toast: { message, tone } });
}

/** Once the cashier has moved on, a confirmation would only cover the next step. */
export function hideGoodNews(): void {
  if (toastStore.getState().toast?.tone === 'success') toastStore.setState({ toast: null });
}

export const showError = (error: unknown): void => showToast(errorText(error), 'danger');
