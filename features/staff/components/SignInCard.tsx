import type { StaffMember } from '@pumpside/domain/api/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import type { Help, SignInHelp } from '../hooks/useSignInHelp';

interface Props {
  member: StaffMember;
  help: SignInHelp;
  /** An administrator changes their own password and PIN like everyone else. */
  isSelf: boolean;
  emailUnsaved: boolean;
}

export function SignInCard({ member, help, isSelf, emailUnsaved }: Props): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const [asking, ask] = useState<Exclude<Help, 'invitation'> | null>(null);
  const { running, error } = help.stateOf(member);
  const { password, invitedUntil } = member;
  const give = (what: Help): void => {
    ask(null);
    help.give(what, member);
  };
  return (
    <Card title={t('access.title')} gap="sm">
      <KeyValue label={t('sign-in:employeeId')} value={member.id} />
      <KeyValue
        label={t('sign-in:password')}
        value={invitedUntil ? t('access.invitedUntil', { invitedUntil }) : t(`access.password.${password}`)}
      />
      <KeyValue label={t('access.pin')} value={t(member.hasPin ? 'access.pinChosen' : 'access.pinMissing')} />
      <Notice message={error} />
      {member.active && !isSelf && (
        <>
          {password === 'none' && member.email !== null && (
            <Button
              variant="outline"
              icon="email-outline"
              label={t(invitedUntil ? 'access.inviteAgain' : 'access.invite')}
              disabledReason={emailUnsaved && t('access.saveFirst')}
              busy={running === 'invitation'}
              onPress={() => give('invitation')}
            />
          )}
          <Button
            variant="outline"
            icon="key-outline"
            label={t('firstPassword.give')}
            busy={running === 'firstPassword'}
            onPress={() => (password === 'none' ? give : ask)('firstPassword')}
          />
          {member.hasPin && (
            <Button
              variant="outline"
              icon="dialpad"
              label={t('pinReset.give')}
              busy={running === 'pinReset'}
              onPress={() => ask('pinReset')}
            />
          )}
        </>
      )}
      {asking && (
        <ConfirmDialog
          destructive
          title={t(`${asking}.question`)}
          message={t(`${asking}.effect`, { name: member.displayName })}
          confirmLabel={t(`${asking}.confirm`)}
          onConfirm={() => give(asking)}
          onCancel={() => ask(null)}
        />
      )}
    </Card>
  );
}
