import { dayIn } from '@pumpside/domain/days';
import type { Sale } from '@pumpside/domain/sale/sale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartPane } from '@/features/cart/screens/CartPane';
import { AgePrompt } from '@/features/products/components/AgePrompt';
import { KeyboardScanner } from '@/features/scanner/components/KeyboardScanner';
import { useLocked } from '@/features/sign-in/hooks/useOperator';
import { useStation } from '@/features/sign-in/hooks/useSession';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { Row } from '@/shared/components/Stack';
import { useLayout } from '@/shared/hooks/useLayout';
import { useNow } from '@/shared/hooks/useNow';
import { space } from '@/shared/theme/tokens';
import { makeStyles } from '@/shared/theme/useTheme';
import { useGoodsSearch } from '../hooks/useGoodsSearch';
import { useRingUp } from '../hooks/useRingUp';
import { useSellFlow, type SellFlow } from '../hooks/useSellFlow';
import { useShortcuts } from '../hooks/useShortcuts';
import { ForecourtPane } from './ForecourtPane';
import { SearchDropdown, SearchOrScanField } from './GoodsSearch';
import { LastReceipt, NextSaleButton } from './LastReceipt';
import { PhoneCounter } from './PhoneCounter';
import { TaskSheet } from './TaskSheet';

/** The last receipt stays in the empty cart's place, so it covers nothing and the next sale needs no tap to begin. */
const CartColumn = memo(function CartColumn({ flow, lastSale }: { flow: SellFlow; lastSale: Sale | null }): ReactNode {
  const styles = useStyles();
  const { sideWidth, short } = useLayout();
  const receipt = lastSale && {
    body: <LastReceipt sale={lastSale} flow={flow} />,
    action: (
      <Row>
        <NextSaleButton flow={flow} />
      </Row>
    ),
  };
  return (
    <View style={[styles.cart, { width: sideWidth, paddingTop: short ? 0 : space.sm }]}>
      <CartPane links={flow} whileEmpty={receipt} />
    </View>
  );
});

/** It follows neither the cart nor the pumps. Its parts do, each for itself. */
export function SellScreen(): ReactNode {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const { wide } = useLayout();
  const station = useStation();
  const now = useNow(null);
  const locked = useLocked();
  const [task, flow] = useSellFlow();
  const ringUp = useRingUp(flow.makeWay);
  const searching = task?.kind === 'search';
  const search = useGoodsSearch(searching, ringUp);
  useShortcuts(flow);

  return (
    <Screen
      middle={wide && <SearchOrScanField open={searching} label={t('search.label')} search={search} flow={flow} />}
      actions={
        !wide && <IconButton variant="bar" icon="barcode-scan" label={t('scan.open')} onPress={() => flow.show({ kind: 'camera' })} />
      }
    >
      <View style={styles.panes}>
        <View style={styles.forecourt}>
          <ForecourtPane flow={flow} onPick={ringUp.add} />
          {wide && searching && <SearchDropdown search={search} flow={flow} onPick={ringUp.add} />}
          {!wide && <PhoneCounter flow={flow} />}
        </View>
        {wide && <CartColumn flow={flow} lastSale={task?.kind === 'receipt' && task.besidePumps ? task.sale : null} />}
      </View>

      {task && <TaskSheet task={task} flow={flow} ringUp={ringUp} search={search} />}
      {station && ringUp.heldBack.length > 0 && (
        <AgePrompt
          products={ringUp.heldBack}
          today={dayIn(station.timeZone, now)}
          onConfirm={() => ringUp.answerAge(true)}
          onCancel={() => ringUp.answerAge(false)}
        />
      )}
      <KeyboardScanner onScan={search.scan} paused={locked || task?.kind === 'camera'} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  forecourt: { flex: 1 },
  cart: { borderLeftWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
}));
