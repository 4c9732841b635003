import { searchKey } from '@pumpside/domain/codes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { radius, size, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import type { Option } from './Choices';
import { Dialog } from './Dialog';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Labelled, type LabelledProps } from './Labelled';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 10;

export interface SelectProps<Value> extends LabelledProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
  disabled?: boolean;
}

/** One of many, picked from a list that can be searched when it is long. */
export function Select<Value>({ options, value, onChange, placeholder, disabled, ...labelled }: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('select.none');
  const pick = (picked: Value): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={t('select.label', { label: labelled.label, value: shown })}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(labelled.error) && styles.invalid, disabled && styles.disabled]}
      >
        <Text grow numberOfLines={1} muted={!chosen || disabled}>
          {shown}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      <Dialog open={open} title={labelled.label} onClose={() => setOpen(false)} scroll={false}>
        <OptionList options={options} value={value} onChange={pick} />
      </Dialog>
    </Labelled>
  );
}

function OptionList<Value>({ options, value, onChange }: Pick<SelectProps<Value>, 'options' | 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const wanted = searchKey(search);
  return (
    <>
      {searchable && <SearchField label={t('search')} value={search} onChangeText={setSearch} autoFocus style={styles.search} />}
      <FlatList
        data={options.filter(({ label, detail = '' }) => searchKey(`${label} ${detail}`).includes(wanted))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        style={searchable && styles.longList}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('select.noMatch')} />}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.disabledReason || item.detail}
            icon={item.icon}
            selected={item.value === value}
            trailing={item.value === value && <Icon name="check" tone="info" />}
            onPress={item.disabledReason ? undefined : () => onChange(item.value)}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.danger.main },
  disabled: { backgroundColor: colors.key, borderColor: colors.divider },
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  longList: { height: 400 },
}));
