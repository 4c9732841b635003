import { inviteStaffMember, issueFirstPassword, resetPin, type StaffMember } from '@pumpside/domain/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServer } from '@/features/management/hooks/useServer';
import { showToast } from '@/shared/hooks/toast';
import { useAction } from '@/shared/hooks/useAction';

export type Help = 'invitation' | 'firstPassword' | 'pinReset';

export interface SignInHelp {
  give(help: Help, member: StaffMember): unknown;
  /** What is under way for an employee, and why the last thing failed. */
  stateOf(member: StaffMember): { running: Help | null; error: string | null };
  /** The server keeps only its hash, so this is the one chance to read it. */
  issued: { member: StaffMember; password: string } | null;
  forgetIssued(): void;
}

/** The ways in which an administrator gets an employee signed in. */
export function useSignInHelp(): SignInHelp {
  const { t, i18n } = useTranslation('staff');
  const call = useServer();
  const [last, setLast] = useState<{ help: Help; id: string }>();
  const [issued, setIssued] = useState<SignInHelp['issued']>(null);

  const { run, busy, error } = useAction(async (help: Help, member: StaffMember) => {
    const params = { id: member.id };
    setLast({ help, ...params });
    if (help === 'firstPassword') return setIssued({ member, ...(await call(issueFirstPassword, { params })) });
    if (help === 'invitation')
      return showToast(t('access.invitationSent', await call(inviteStaffMember, { params, body: { language: i18n.language } })));
    await call(resetPin, { params });
    showToast(t('access.pinWasReset'));
  });

  return {
    give: run,
    stateOf: ({ id }) => (last?.id === id ? { running: busy ? last.help : null, error } : { running: null, error: null }),
    issued,
    forgetIssued: () => setIssued(null),
  };
}
