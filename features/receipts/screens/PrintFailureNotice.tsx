import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { usePrintFailure, type PrintFailure } from '../hooks/usePrinting';

const LOOK = { tone: 'warning', icon: 'printer-alert' } as const;

/** On a phone the reason and both buttons would take a quarter of the screen, so they wait in a dialog. */
function Failure({ reason, receiptCount, retry, dismiss }: PrintFailure): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const { wide } = useLayout();
  const [open, setOpen] = useState(false);
  const title = receiptCount > 0 ? t('failure.receipts', { count: receiptCount }) : t('failure.drawer');
  const again = { label: t('common:retry'), onPress: retry };
  if (wide) return <Notice {...LOOK} title={title} message={reason} action={again} onDismiss={dismiss} />;

  const footer = (
    <>
      <Button grow variant="outline" label={t('common:dismiss')} onPress={dismiss} />
      <Button grow {...again} />
    </>
  );
  return (
    <>
      <Notice {...LOOK} message={title} action={{ label: t('failure.details'), onPress: () => setOpen(true) }} />
      <Dialog open={open} title={title} footer={footer} onClose={() => setOpen(false)}>
        <Text>{reason}</Text>
      </Dialog>
    </>
  );
}

/** Draws nothing while all is well. */
export function PrintFailureNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const failure = usePrintFailure();
  return (
    failure && (
      <View style={style}>
        <Failure {...failure} />
      </View>
    )
  );
}
