import { useStore } from 'zustand';
import type { Format } from '@/shared/locales/createFormat';
import { formatSettings, formatWith } from '@/shared/locales/format';

export const useFormat = (): Format => useStore(formatSettings, formatWith);
