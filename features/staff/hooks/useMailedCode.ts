import { requestResetCode, type acceptInvitation, type CodeRedemption, type resetPassword } from '@pumpside/domain/api/codes';
import { dequal } from 'dequal';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Access } from '@/shared/api/ApiClient';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

const anonymous = (serverUrl: string): Access => ({ serverUrl, token: null, deviceKey: null });

export function useResetRequest(serverUrl: string): Action<[employeeId: string]> {
  const { api } = useServices();
  const { i18n } = useTranslation();
  return useAction(employeeId => api.request({ ...requestResetCode, body: { employeeId, language: i18n.language } }, anonymous(serverUrl)));
}

/** Sets a password with a mailed code, and signs in with it. */
export function useCodeRedemption(serverUrl: string, route: typeof acceptInvitation | typeof resetPassword): Action<[CodeRedemption]> {
  const { api, session } = useServices();
  const redeemed = useRef<CodeRedemption>(null);
  return useAction(async body => {
    // A code works once, so if only the sign-in failed, only that is tried again.
    if (!dequal(redeemed.current, body)) await api.request({ ...route, body }, anonymous(serverUrl));
    redeemed.current = body;
    await session.signIn({ serverUrl, ...body });
  });
}
