import { hasRole } from '@pumpside/domain/staff';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveEdits } from '@/shared/hooks/useUnsavedChanges';
import { useRefreshOnReturn } from '@/features/management/hooks/useRefreshOnReturn';
import { useShift } from '@/features/shifts/hooks/useShift';
import { useOperator } from '@/features/sign-in/hooks/useOperator';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { AccessGate } from '@/features/sign-in/screens/AccessGate';
import { CrashGuard } from '@/shared/components/CrashGuard';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListDetail, useSideBySide } from '@/shared/components/ListDetail';
import { Screen } from '@/shared/components/Screen';
import { translate } from '@/shared/locales/i18n';
import type { TabParams } from '@/shared/navigation/routes';
import { SectionList } from '../components/SectionList';
import type { SettingsSection } from '../sections';

export function SettingsScreen({ sections }: { sections: SettingsSection[] }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const sideBySide = useSideBySide();
  const role = useOperator()?.role ?? 'cashier';
  const has = { device: useSession(({ device }) => device !== null), shift: useShift() !== null, password: true };
  // A cashier at the end of the day looks for the close, and must learn there who can make it.
  const listed = sections.filter(
    section => (hasRole(role, section.role) || section.group === 'shift') && (section.needs ?? []).every(need => has[need])
  );

  useRefreshOnReturn();
  const { params } = useRoute<RouteProp<TabParams, 'Settings'>>();
  // In an office, Settings is the whole app, so it starts on its first report.
  const [openId, setOpenId] = useState(params?.section ?? (sideBySide && !has.device ? listed[0]?.id : undefined));
  useEffect(() => {
    if (params?.section) setOpenId(params.section);
  }, [params]);
  const open = listed.find(({ id }) => id === openId);
  const show = (id: string | undefined): void => {
    if (id !== open?.id) leaveEdits(() => setOpenId(id));
  };

  return (
    <Screen
      title={open ? translate(open.title) : t('common:tab.Settings')}
      onBack={open && !sideBySide ? () => show(undefined) : undefined}
    >
      <ListDetail
        listWidth={260}
        list={<SectionList sections={listed} openId={open?.id} onOpen={show} />}
        placeholder={<EmptyState icon="cog-outline" title={t('choose')} />}
        detail={
          open && (
            <AccessGate key={open.id} role={open.role} needsPassword={open.needs?.includes('password')}>
              <CrashGuard>
                <open.component />
              </CrashGuard>
            </AccessGate>
          )
        }
      />
    </Screen>
  );
}
