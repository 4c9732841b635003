import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { PasswordChange, PinChoice } from '../services/SessionService';

export function useConfirmPassword(): Action<[{ password: string }]> {
  const { credentials } = useServices();
  return useAction(({ password }: { password: string }) => credentials.confirmPassword(password));
}

export function useChangePassword(): Action<[PasswordChange]> {
  const { credentials } = useServices();
  return useAction((change: PasswordChange) => credentials.changePassword(change));
}

export function useChoosePin(): Action<[PinChoice]> {
  const { credentials } = useServices();
  return useAction((choice: PinChoice) => credentials.choosePin(choice));
}

export function useChangePin(): Action<[Required<PinChoice>]> {
  const { credentials } = useServices();
  return useAction((choice: Required<PinChoice>) => credentials.changePin(choice));
}
