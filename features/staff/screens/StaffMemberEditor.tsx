import { saveStaffMember, type StaffMember } from '@pumpside/domain/api/staff';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useServer } from '@/features/management/hooks/useServer';
import { useOperator } from '@/features/sign-in/hooks/useOperator';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SwitchField } from '@/shared/forms/SwitchField';
import { SignInCard } from '../components/SignInCard';
import { StaffBadge } from '../components/StaffBadge';
import { StaffFields, staffFieldsSchema } from '../components/StaffFields';
import type { SignInHelp } from '../hooks/useSignInHelp';

const schema = staffFieldsSchema.extend({ active: z.boolean() });

export function StaffMemberEditor({ member, help }: { member: StaffMember; help: SignInHelp }): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const call = useServer();
  const { id, version, displayName, role, email, active } = member;
  const isSelf = useOperator()?.id === id;
  const editor = useEditor({
    schema,
    values: { displayName, role, email: email ?? '', active },
    save: edited => call(saveStaffMember, { params: { id }, body: { ...edited, version } }),
  });
  const typed = editor.form.watch();
  const signIn = <SignInCard member={member} help={help} isSelf={isSelf} emailUnsaved={typed.email !== (email ?? '')} />;
  return (
    <EditorPage editor={editor} labels={t('field', { returnObjects: true })} show={{ role: value => t(`sign-in:role.${value}`) }}>
      {member.password === 'none' && signIn}
      <Card title={displayName} action={<StaffBadge member={member} />}>
        <FormProvider {...editor.form}>
          <StaffFields emailHint={t('hint.email')} />
        </FormProvider>
        <SwitchField control={editor.control} name="active" label={t('field.active')} hint={t('hint.active')} />
        <Notice tone="warning" message={isSelf && !(typed.active && typed.role === 'admin') && t('losingAccess')} />
      </Card>
      {member.password !== 'none' && signIn}
    </EditorPage>
  );
}
