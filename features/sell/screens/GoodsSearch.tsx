import type { Product } from '@pumpside/domain/catalogue';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { ProductList } from '@/features/products/components/ProductList';
import { useProductSearch } from '@/features/products/hooks/useProductSearch';
import { useScannableField } from '@/features/scanner/hooks/useScannableField';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { SearchField } from '@/shared/components/SearchField';
import { Sheet } from '@/shared/components/Sheet';
import { useBack } from '@/shared/hooks/useBack';
import { useKeys } from '@/shared/hooks/useKeys';
import { radius, space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import type { GoodsSearch } from '../hooks/useGoodsSearch';
import type { SellFlow } from '../hooks/useSellFlow';
import { QuickGoods } from './QuickGoods';

interface Props {
  search: GoodsSearch;
  flow: SellFlow;
  onPick(product: Product): void;
}

const ARROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/** The one field for a name, a barcode, a card or a coupon. It has the keyboard for as long as the search is open. */
export function SearchOrScanField({ search, flow, open, label }: Omit<Props, 'onPick'> & { open: boolean; label: string }): ReactNode {
  const { t } = useTranslation('sell');
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.[open ? 'focus' : 'blur'](), [open]);
  const onChangeText = (text: string): void => {
    if (!open) flow.addGoods();
    search.type(text);
  };
  return (
    <SearchField
      ref={input}
      label={label}
      blurOnSubmit={false}
      trailing={<IconButton icon="barcode-scan" label={t('scan.open')} onPress={() => flow.show({ kind: 'camera' })} />}
      {...useScannableField({ value: search.text, onChangeText, onSubmitEditing: search.submit }, search.scan)}
    />
  );
}

function Results({ search: { text, marked, mark }, onPick }: Omit<Props, 'flow'>): ReactNode {
  const styles = useStyles();
  const query = useProductSearch(text);
  useKeys(({ key }) => {
    const step = ARROW_STEPS[key];
    if (step && query.data?.products[marked + step]) mark(marked + step);
    return step !== undefined;
  });
  return (
    <View testID="product-results" style={styles.fill}>
      <Loaded query={query}>{matches => <ProductList matches={matches} marked={marked} onPick={onPick} />}</Loaded>
    </View>
  );
}

/** On a tablet the matches drop from the top bar's field, and leave the cart in view. */
export function SearchDropdown({ flow, ...results }: Props): ReactNode {
  const styles = useStyles();
  useBack(flow.close);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={flow.close} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <View style={styles.dropdown}>
        <Results {...results} />
      </View>
    </View>
  );
}

export function SearchSheet({ search, flow, onPick }: Props): ReactNode {
  const { t } = useTranslation(['sell', 'cart']);
  const styles = useStyles();
  return (
    <Sheet title={t('cart:addGoods')} scroll={false} onClose={flow.close}>
      <View style={styles.inset}>
        <SearchOrScanField open label={t('search.short')} search={search} flow={flow} />
      </View>
      {search.text === '' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
          <QuickGoods columns={2} onPick={onPick} />
        </ScrollView>
      ) : (
        <Results search={search} onPick={onPick} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  inset: { paddingHorizontal: space.md, paddingBottom: space.sm },
  backdrop: { backgroundColor: colors.backdrop, opacity: 0.5 },
  dropdown: {
    flex: 1,
    maxHeight: 480,
    margin: space.sm,
    marginHorizontal: '12%',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
