import { IMPORT_FIELDS, type ImportField, type ImportKind, type ImportPreview } from '@pumpside/domain/api/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Select } from '@/shared/components/Select';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { Corrections } from '../hooks/useImport';
import { undecidedText } from '../problemText';

/** Only some tills' exports have these, so they are offered once the file has variants. */
const OF_VARIANTS: ImportField[] = ['variant2', 'variant3', 'group'];

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  corrections: Corrections;
  onCorrect(corrections: Corrections): void;
}

export function ColumnChoices({ kind, preview, corrections, onCorrect }: Props): ReactNode {
  const { t } = useTranslation('imports');
  const { sheets, sheet, top, titleRow, titles, columns, undecided } = preview;
  const { encoding } = corrections;
  const rows = top
    .map((text, index) => ({ value: index + 1, label: t('row', { row: index + 1 }), detail: text }))
    .filter(({ detail }) => detail);
  const options = titles.map(({ title, example }, index) => ({
    value: index,
    label: title || t('columns.untitled', { number: index + 1 }),
    detail: example,
  }));
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  return (
    <Card title={t('columns.title')} gap="sm">
      <Text variant="small" muted>
        {t('columns.help')}
      </Text>
      {sheets.length > 1 && (
        <Select
          label={t('columns.sheet')}
          options={sheets.map((label, value) => ({ label, value }))}
          value={sheet}
          onChange={chosen => onCorrect({ sheet: chosen })}
        />
      )}
      <Select
        label={t('columns.titleRow')}
        options={[{ value: 0, label: t('columns.noTitles') }, ...rows]}
        value={titleRow}
        onChange={chosen => onCorrect({ sheet, encoding, titleRow: chosen })}
      />
      <Row wrap align="flex-start">
        {fields
          .filter(field => columns.variant !== null || !OF_VARIANTS.includes(field) || columns[field] !== null)
          .map(field => {
            const open = undecided.find(other => other.field === field);
            return (
              <View key={field} style={styles.field}>
                <Select
                  label={t(`field.${field}`)}
                  options={[{ value: null, label: t('columns.notUsed') }, ...options]}
                  value={open ? undefined : columns[field]}
                  error={open && undecidedText(open)}
                  onChange={column => onCorrect({ ...corrections, columns: { ...corrections.columns, [field]: column } })}
                />
              </View>
            );
          })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
