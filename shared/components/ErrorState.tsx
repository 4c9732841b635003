import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerUnreachable } from '@/shared/api/errors';
import { errorText } from '@/shared/locales/errorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): unknown }): ReactNode {
  const { t } = useTranslation();
  const offline = error instanceof ServerUnreachable;
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'danger'}
      title={t('error.title')}
      message={errorText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
