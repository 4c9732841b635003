import type { ImportCounts } from '@pumpside/domain/api/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';

const TONES = { added: 'success', changed: 'info', unchanged: 'neutral', bad: 'danger' } as const;

export function CountTiles({ counts }: { counts: ImportCounts }): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  return (
    <Row wrap align="stretch">
      {(Object.keys(TONES) as (keyof ImportCounts)[]).map(name => (
        <Card key={name} accessible gap="xs" style={styles.tile}>
          <Text variant="headline" tone={counts[name] > 0 ? TONES[name] : 'neutral'} testID={`count-${name}`}>
            {format.count(counts[name])}
          </Text>
          <Text variant="small" muted>
            {t(`counts.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 132 } });
