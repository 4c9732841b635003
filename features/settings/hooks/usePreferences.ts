import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { Preferences } from '../repositories/storedPreferences';

export function usePreferences(): Preferences & { change: Action<[Partial<Preferences>]> } {
  const { preferences } = useServices();
  return { ...useStore(preferences.store), change: useAction((change: Partial<Preferences>) => preferences.change(change)) };
}
