import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/hooks/toast';
import { useKeys } from '@/shared/hooks/useKeys';
import { errorText } from '@/shared/locales/errorText';
import { usePumpCommands } from '../hooks/usePumpCommands';

export const STOP_ALL_KEY = 'F12';

/** For an emergency: it asks no question, needs no PIN and is never busy. */
export function StopAllButton(): ReactNode {
  const { t } = useTranslation('forecourt');
  const commands = usePumpCommands();
  const stopAll = (): true => {
    commands.stopAll().then(
      () => showToast(t('stopAll.done'), 'warning'),
      (error: unknown) => showToast(`${t('stopAll.failed')}\n${errorText(error)}`, 'danger')
    );
    return true;
  };
  useKeys(({ key, shiftKey }) => shiftKey && key === STOP_ALL_KEY && stopAll());
  return <Button variant="stop" icon="stop-circle" label={t('stopAll.action')} onPress={stopAll} />;
}
