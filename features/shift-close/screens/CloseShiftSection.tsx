import type { Cents } from '@pumpside/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PrintFailureNotice } from '@/features/receipts/screens/PrintFailureNotice';
import { useShift } from '@/features/shifts/hooks/useShift';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { DecimalField } from '@/shared/forms/DecimalField';
import { typedCents } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useShiftClose } from '../hooks/useShiftClose';
import { BlockerRow } from './BlockerRow';

const schema = z.object({ countedCash: typedCents });

export function CloseShiftSection(): ReactNode {
  const { t } = useTranslation('shift-close', { keyPrefix: 'close' });
  const shift = useShift();
  const { blockers, unsentCount, reviewCount, metersUnreachable, openDrawer, close } = useShiftClose();
  const { control, handleSubmit } = useZodForm(schema, { countedCash: '' });
  const [counted, setCounted] = useState<Cents | null>(null);
  const blocked = blockers.length > 0 && t('blocked', { count: blockers.length });
  const ask = handleSubmit(({ countedCash }) => {
    close.clearError();
    if (!blocked) setCounted(countedCash);
  });

  return (
    <Page footer={<Button grow large label={t('ask')} disabledReason={blocked} onPress={ask} />}>
      <PrintFailureNotice />
      {blocked && (
        <Card flush title={t('finishFirst')}>
          {blockers.map(blocker => (
            <BlockerRow key={blocker.kind === 'pump' ? blocker.pumpNo : blocker.kind} blocker={blocker} />
          ))}
        </Card>
      )}
      <Card title={t('count')}>
        {shift && <Text muted>{t('countHelp', { openedAt: shift.openedAt })}</Text>}
        {openDrawer && <Button variant="outline" icon="cash-register" label={t('openDrawer')} onPress={openDrawer.run} />}
        <DecimalField control={control} name="countedCash" label={t('counted')} onSubmitEditing={() => ask()} />
      </Card>
      <Notice tone="warning" message={metersUnreachable && t('noMeters')} />
      <Notice tone="info" message={reviewCount > 0 && t('underReview', { count: reviewCount })} />
      <Notice tone="info" message={unsentCount > 0 && t('unsent', { count: unsentCount })} />
      {counted !== null && (
        <ConfirmDialog
          title={t('confirmTitle', { amount: counted })}
          message={t('confirmHelp')}
          cancelLabel={t('countAgain')}
          confirmLabel={t('title')}
          busy={close.busy}
          error={close.error}
          onConfirm={() => close.run(counted)}
          onCancel={() => close.busy || setCounted(null)}
        />
      )}
    </Page>
  );
}
