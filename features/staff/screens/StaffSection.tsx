import { listStaff, readStaffMember, type StaffMember } from '@pumpside/domain/api/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { useSelection } from '@/features/management/hooks/useSelection';
import { useServerData } from '@/features/management/hooks/useServer';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { FirstPasswordDialog } from '../components/FirstPasswordDialog';
import { StaffBadge } from '../components/StaffBadge';
import { useSignInHelp } from '../hooks/useSignInHelp';
import { NewStaffMember } from './NewStaffMember';
import { StaffMemberEditor } from './StaffMemberEditor';

export function StaffSection(): ReactNode {
  const { t } = useTranslation(['staff', 'sign-in']);
  const list = usePagedList(listStaff, { query: {} });
  const selection = useSelection<{ id: string } | 'new'>();
  const params = selection.current === 'new' ? null : selection.current;
  const opened = useServerData(readStaffMember, params && { params });
  const help = useSignInHelp();

  const welcome = (member: StaffMember): void => {
    selection.replace({ id: member.id });
    help.give(member.email ? 'invitation' : 'firstPassword', member);
  };
  const editor = <Loaded query={opened}>{member => <StaffMemberEditor member={member} help={help} />}</Loaded>;

  return (
    <>
      <RecordBrowser
        list={list}
        searchLabel={t('search')}
        header={<Button icon="account-plus-outline" label={t('add')} onPress={() => selection.open('new')} />}
        empty={{ icon: 'account-group-outline', title: t('empty') }}
        renderItem={member => (
          <ListRow
            title={member.displayName}
            subtitle={`${t(`sign-in:role.${member.role}`)} · ${member.id}`}
            trailing={<StaffBadge member={member} />}
            selected={member.id === params?.id}
            onPress={() => selection.open({ id: member.id })}
          />
        )}
        openId={params?.id}
        detail={selection.current === 'new' ? <NewStaffMember onAdded={welcome} /> : params && editor}
        prompt={t('prompt')}
        onClose={() => selection.open(null)}
      />
      {help.issued && <FirstPasswordDialog {...help.issued} onClose={help.forgetIssued} />}
    </>
  );
}
