import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props {
  open?: boolean;
  title: string;
  message?: string;
  /** Names what happens, such as "Void sale". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow variant="outline" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
      <Button grow variant={destructive ? 'danger' : 'primary'} label={confirmLabel} busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog open={open} title={title} onClose={onCancel} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <Notice message={error} />
    </Dialog>
  );
}
