import type { ManagedProduct } from '@pumpside/domain/api/products';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { ProductFields } from '../components/ProductFields';
import { useGrades } from '../hooks/useGrades';
import { isPriced } from '../hooks/usePriceChange';
import { useProductEditor } from '../hooks/useProductEditor';
import { PriceCard } from './PriceCard';

export function FuelGrades(): ReactNode {
  const { t } = useTranslation('catalogue');
  const [editing, setEditing] = useState<{ id: string | null } | null>(null);
  const add = { label: t('grades.add'), icon: 'plus' as const, onPress: () => setEditing({ id: null }) };
  return (
    <Loaded query={useGrades()}>
      {({ items }) => (
        <Page>
          {items.filter(isPriced).map(grade => (
            <PriceCard
              key={grade.id}
              product={grade}
              action={<IconButton icon="pencil-outline" label={t('grades.edit', { name: grade.name })} onPress={() => setEditing(grade)} />}
            />
          ))}
          {!items.every(isPriced) && (
            <Card flush title={t('grades.elsewhere')}>
              {items.map(
                grade =>
                  grade.price === null && (
                    <ListRow key={grade.id} title={grade.name} subtitle={t('grades.sellHere')} chevron onPress={() => setEditing(grade)} />
                  )
              )}
            </Card>
          )}
          {items.length > 0 ? (
            <Button variant="outline" {...add} />
          ) : (
            <EmptyState
              icon="gas-station-outline"
              title={t('grades.empty')}
              message={t('grades.emptyHelp')}
              action={{ ...add, variant: 'primary' }}
            />
          )}
          {editing && <GradeDialog grade={items.find(({ id }) => id === editing.id) ?? null} onClose={() => setEditing(null)} />}
        </Page>
      )}
    </Loaded>
  );
}

function GradeDialog({ grade, onClose }: { grade: ManagedProduct | null; onClose(): void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const editor = useProductEditor('fuel', grade, onClose);
  return (
    <EditorDialog editor={editor} labels={t('field', { returnObjects: true })} title={grade?.name ?? t('grades.new')} onClose={onClose}>
      <ProductFields editor={editor} kind="fuel" product={grade} />
    </EditorDialog>
  );
}
