import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '@/shared/components/Notice';
import { usePrintFailure } from '../hooks/usePrinting';

/** Draws nothing while all is well. */
export function PrintFailureNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const failure = usePrintFailure();
  if (!failure) return null;
  return (
    <View style={style}>
      <Notice
        tone="warning"
        icon="printer-alert"
        title={failure.receiptCount > 0 ? t('failure.receipts', { count: failure.receiptCount }) : t('failure.drawer')}
        message={failure.reason}
        action={{ label: t('common:retry'), onPress: failure.retry }}
        onDismiss={failure.dismiss}
      />
    </View>
  );
}
