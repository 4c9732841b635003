import { groupBy } from '@pumpside/domain/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { FuelSelect, type MappingProps } from './FuelSelect';

/** One choice for each of the controller's grades maps a forecourt of any size. */
export function GradesCard({ nozzles, ...editing }: MappingProps): ReactNode {
  const { t } = useTranslation('controller');
  return (
    <Card title={t('grades.title')} gap="sm">
      <Text variant="small" muted>
        {t('grades.help')}
      </Text>
      <Row wrap gap="md" align="flex-start">
        {[...groupBy(nozzles, ({ grade }) => grade)].map(([grade, own]) => {
          const inUse = own.filter(({ locked }) => locked).length;
          const hint = t(inUse > 0 ? 'grades.nozzlesInUse' : 'grades.nozzles', { count: own.length, inUse });
          return grade === null ? null : (
            <View key={grade} style={styles.grade}>
              <FuelSelect label={grade || t('grades.unnamed')} hint={hint} nozzles={own} {...editing} />
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grade: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
