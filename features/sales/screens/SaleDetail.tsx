import type { Sale } from '@pumpside/domain/sale/sale';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReceiptChoices } from '@/features/receipts/components/ReceiptChoices';
import { ReceiptPaper } from '@/features/receipts/components/ReceiptPaper';
import type { StoredReceipt } from '@/features/receipts/repositories/ReceiptRepository';
import { HandOutButtons } from '@/features/receipts/screens/HandOutButtons';
import { useHasRole } from '@/features/sign-in/hooks/useOperator';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Column, Row } from '@/shared/components/Stack';
import { useAppNavigation, useOpenTab } from '@/shared/navigation/routes';
import { SaleLines } from '../components/SaleLines';
import { useWaitingCardRefund } from '../hooks/useCorrection';
import { useSaleDetails } from '../hooks/useSaleHistory';
import type { SaleDetails } from '../services/SaleHistory';

/** What later slices add to a sale's detail. `app/` hands them in. */
export interface SaleDetailExtras {
  /** Under the sale's lines. */
  saleActions: readonly ComponentType<{ sale: Sale }>[];
  /** Buttons beside Print and Share, for the receipt that is showing. */
  receiptActions: readonly ComponentType<{ stored: StoredReceipt }>[];
}

function OwnActions({ details: { sale, voidObstacle, returnable } }: { details: SaleDetails }): ReactNode {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const supervisor = useHasRole('supervisor');
  const held = useWaitingCardRefund() && t('refusal.refundWaiting');
  const correct = (kind: 'void' | 'return'): void => navigation.navigate('Correction', { saleId: sale.id, kind });

  if (voidObstacle === 'notSettled')
    return <Button icon="gas-station" label={t('openPump')} onPress={() => openTab('Sell', { pumpNo: sale.fueling?.pumpNo })} />;
  if (!supervisor || voidObstacle === 'alreadyVoided' || voidObstacle === 'nothingToVoid') return null;
  return (
    <Row>
      {returnable.length > 0 && (
        <Button
          grow
          variant="outline"
          icon="keyboard-return"
          label={t('return.title')}
          disabledReason={held}
          onPress={() => correct('return')}
        />
      )}
      <Button
        grow
        variant="dangerOutline"
        icon="cancel"
        label={t('void.open')}
        disabledReason={voidObstacle ? t(`refusal.${voidObstacle}`) : held}
        onPress={() => correct('void')}
      />
    </Row>
  );
}

function Details({ details, saleActions, receiptActions }: { details: SaleDetails } & SaleDetailExtras): ReactNode {
  const { t } = useTranslation('sales');
  const openTab = useOpenTab();
  const { sale, receipts, syncError } = details;
  const [chosenId, setChosenId] = useState<number>();
  const stored = receipts.find(({ id }) => id === chosenId) ?? receipts.at(-1);
  const footer = stored && (
    <>
      <HandOutButtons stored={stored} />
      {receiptActions.map((Action, index) => (
        <Action key={index} stored={stored} />
      ))}
    </>
  );

  return (
    <Page width="page" footer={footer}>
      <Notice title={t('detail.refused')} message={syncError} action={{ label: t('detail.openSync'), onPress: () => openTab('Sync') }} />
      <Row wrap gap="md" align="flex-start">
        <Column style={styles.half}>
          <SaleLines details={details} />
          {saleActions.map((Action, index) => (
            <Action key={index} sale={sale} />
          ))}
          <OwnActions details={details} />
        </Column>
        {stored && (
          <Column gap="sm" style={styles.half}>
            <ReceiptChoices receipts={receipts} chosenId={stored.id} onChoose={setChosenId} />
            <ReceiptPaper receipt={stored.receipt} />
          </Column>
        )}
      </Row>
    </Page>
  );
}

export function SaleDetail({ saleId, ...extras }: { saleId: string } & SaleDetailExtras): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <Loaded query={useSaleDetails(saleId)}>
      {details =>
        details ? <Details details={details} {...extras} /> : <EmptyState icon="receipt-text-outline" title={t('refusal.saleUnknown')} />
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 } });
