import { createStore } from 'zustand/vanilla';
import type { Tone } from '@/shared/theme/tokens';
import { errorText } from '../locales/errorText';

export const toastStore = createStore<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

/** Shows a line for a few seconds. Whatever the cashier must act on belongs in a `Notice`, which stays. */
export function showToast(message: string, tone: Tone = 'success'): void {
  toastStore.setState({ toast: { message, tone } });
}

export const showError = (error: unknown): void => showToast(errorText(error), 'danger');
