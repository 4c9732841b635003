import type { Shift } from '@pumpside/domain/counter/shift';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';

export const useShift = (): Shift | null => useStore(useServices().shifts.store, ({ shift }) => shift);
