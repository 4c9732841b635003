import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/shared/components/EmptyState';
import { useOpenTab } from '@/shared/navigation/routes';
import { PumpTileView } from '../components/PumpTileView';
import { gridLayout, TILE_GAP, type Density } from '../gridLayout';
import { useGrades, usePumpNos, usePumpTile } from '../hooks/usePumps';

interface Props {
  /** The room in which the pumps should fit. */
  width: number;
  height: number;
  onPress(pumpNo: number): void;
}

/** Each tile follows its own pump, so running litres draw nothing else again. */
function LiveTile({ pumpNo, ...view }: Pick<Props, 'onPress'> & { pumpNo: number; density: Density }): ReactNode {
  const tile = usePumpTile(pumpNo);
  const grades = useGrades(pumpNo);
  return tile && <PumpTileView tile={tile} grades={grades} {...view} />;
}

function NoPumps(): ReactNode {
  const { t } = useTranslation('forecourt');
  const openTab = useOpenTab();
  const action = { label: t('none.action'), onPress: () => openTab('Settings') };
  return <EmptyState icon="gas-station-outline" title={t('none.title')} message={t('none.message')} action={action} />;
}

export const PumpGrid = memo(function PumpGrid({ onPress, ...room }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const pumpNos = usePumpNos();
  if (pumpNos.length === 0) return <NoPumps />;

  const { density, columns, tileHeight } = gridLayout(pumpNos.length, room);
  const rows = Array.from({ length: Math.ceil(pumpNos.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => pumpNos[row * columns + column])
  );
  return (
    <View role="group" aria-label={t('pumps')} style={styles.grid}>
      {rows.map(row => (
        <View key={row[0]} style={[styles.row, { minHeight: tileHeight }]}>
          {row.map((pumpNo, column) => (
            <View key={column} style={styles.cell}>
              {pumpNo !== undefined && <LiveTile pumpNo={pumpNo} density={density} onPress={onPress} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ grid: { gap: TILE_GAP }, row: { flexDirection: 'row', gap: TILE_GAP }, cell: { flex: 1 } });
