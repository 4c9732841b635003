import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import type { ConnectionTest } from '../services/ControllerSetup';

export function TestVerdict({ result }: { result: ConnectionTest }): ReactNode {
  const { t } = useTranslation('controller');
  if (result.failure !== null) return <Notice message={t(`link.help.${result.failure}`)} />;
  if (result.online === 0) return <Notice tone="warning" message={t('link.noPumps')} />;
  return <Notice tone="success" message={t('connection.works', { online: result.online, count: result.pumps })} />;
}
