import { cashVariance, type Shift } from '@pumpside/domain/counter/shift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayout } from '@/shared/hooks/useLayout';
import { VarianceBadge } from './VarianceBadge';

export function CashCountCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation('shift-close');
  const format = useFormat();
  const { wide } = useLayout();
  const count = cashVariance(shift);
  if (!count) return null;
  return (
    <Card title={t('count.title')} action={<VarianceBadge variance={count.variance} />} gap="sm">
      <Row wrap>
        {(['expected', 'counted', 'variance'] as const).map(figure => (
          <Column key={figure} accessible gap="none" style={styles.figure}>
            <Text variant="small" muted>
              {t(`count.${figure}`)}
            </Text>
            <Text variant={wide ? 'figure' : 'title'} testID={`cash-${figure}`}>
              {format.money(count[figure])}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
