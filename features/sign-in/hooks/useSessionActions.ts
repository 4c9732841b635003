import type { BindRequest } from '@pumpside/domain/api/auth';
import { useStore } from 'zustand';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { SignInRequest } from '../services/SessionService';
import { useSession } from './useSession';

export function useServerUrl(): string {
  const { suggestedServerUrl } = useServices();
  return useSession(({ serverUrl }) => serverUrl) ?? suggestedServerUrl ?? '';
}

export const useUnsentCount = (): number => useStore(useServices().outbox.store, ({ pending }) => pending);

export function useSignIn(): Action<[SignInRequest]> {
  const { session } = useServices();
  return useAction((request: SignInRequest) => session.signIn(request));
}

export function useSignOut(): Action {
  const { session } = useServices();
  return useAction(() => session.signOut());
}

export function useBind(): Action<[BindRequest]> {
  const { session } = useServices();
  return useAction((request: BindRequest) => session.bind(request));
}

export function useOfficeOnly(officeOnly: boolean): Action {
  const { session } = useServices();
  return useAction(() => session.setOfficeOnly(officeOnly));
}
