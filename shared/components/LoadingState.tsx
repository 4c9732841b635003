import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/useTheme';
import { Column } from './Stack';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" padding="lg" style={styles.state}>
      <ActivityIndicator aria-label={message ?? t('loading')} size="large" color={colors.primary} />
      {message ? (
        <Text variant="small" muted align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
