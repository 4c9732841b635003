import type { Product } from '@pumpside/domain/catalogue';
import { useStore } from 'zustand';
import { useServices } from '@/shared/hooks/useServices';

export const useQuickKeys = (): readonly Product[] => useStore(useServices().quickKeys.store, ({ products }) => products);
