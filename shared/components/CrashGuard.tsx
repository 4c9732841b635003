import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** The way back, for an error that trying again does not cure. */
  onLeave?(): void;
  /** Wraps the message, where the content that failed drew its own frame. */
  frame?(message: ReactNode): ReactNode;
  children: ReactNode;
}

/** Confines an unexpected error to the part of the screen that threw it. The till's services run outside React and go on. */
export function CrashGuard({ onLeave, frame = message => message, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        frame(
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('retry'), onPress: resetErrorBoundary }}
          >
            {onLeave && <Button variant="text" label={t('crash.leave')} onPress={onLeave} />}
          </EmptyState>
        )
      }
    >
      {children}
    </ErrorBoundary>
  );
}
