import { newEmployeeIdSchema } from '@pumpside/domain/api/auth';
import { addStaffMember, type StaffMember } from '@pumpside/domain/api/staff';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useServer } from '@/features/management/hooks/useServer';
import { worded } from '@/features/sign-in/forms';
import { Card } from '@/shared/components/Card';
import { TextField } from '@/shared/forms/TextField';
import { StaffFields, staffFieldsSchema } from '../components/StaffFields';

const schema = staffFieldsSchema.extend({ id: worded(newEmployeeIdSchema, 'staff:invalid.id') });

export function NewStaffMember({ onAdded }: { onAdded(member: StaffMember): void }): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const call = useServer();
  const editor = useEditor({
    schema,
    values: { displayName: '', id: '', role: 'cashier', email: '' },
    save: body => call(addStaffMember, { body }).then(onAdded),
    refusals: { employeeIdTaken: 'id' },
  });
  return (
    <EditorPage editor={editor} saveLabel={t(editor.form.watch('email').trim() ? 'new.invite' : 'new.password')}>
      <Card title={t('new.title')}>
        <FormProvider {...editor.form}>
          <StaffFields emailHint={t('hint.newEmail')}>
            <TextField control={editor.control} name="id" label={t('sign-in:employeeId')} hint={t('hint.id')} autoCapitalize="none" />
          </StaffFields>
        </FormProvider>
      </Card>
    </EditorPage>
  );
}
