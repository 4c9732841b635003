import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/features/management/components/DateField';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { JumpDialog } from '@/features/management/components/JumpDialog';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { useFormat } from '@/shared/hooks/useFormat';
import { usePriceChange, type PricedProduct } from '../hooks/usePriceChange';
import { priceText } from '../priceText';

export function PriceDialog({ product, onClose }: { product: PricedProduct; onClose(): void }): ReactNode {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { editor, look } = usePriceChange(product, onClose);
  const { control } = editor;
  const when = editor.form.watch('when');
  const shown = (price: number): string => priceText(format, product, price);
  const times = (['now', 'later'] as const).map(value => ({ value, label: t(`change.${value}`) }));
  return (
    <EditorDialog editor={editor} title={product.name} saveLabel={t(`change.save.${when}`)} onClose={onClose}>
      <DecimalField
        control={control}
        name="price"
        label={t('change.price')}
        hint={t('change.current', { price: shown(product.price) })}
        autoFocus
      />
      <ChoiceField control={control} name="when" label={t('change.when')} options={times} />
      {when === 'later' && (
        <Row align="flex-start">
          <DateField grow control={control} name="day" label={t('change.day')} />
          <DateField grow control={control} name="time" mode="time" label={t('change.time')} />
        </Row>
      )}
      <Text variant="small" muted>
        {t(`change.help.${when}`)}
      </Text>
      <JumpDialog look={look} name={product.name} shown={shown} onConfirmed={editor.submit} />
    </EditorDialog>
  );
}
