import { nozzleIdOf, pumpNoSchema } from '@pumpside/domain/catalogue';
import { groupBy } from '@pumpside/domain/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { EmptyState } from '@/shared/components/EmptyState';
import { LoadingState } from '@/shared/components/LoadingState';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Column, Row } from '@/shared/components/Stack';
import { useUnsavedChanges } from '@/shared/hooks/useUnsavedChanges';
import { GradesCard } from '../components/GradesCard';
import { PumpCards } from '../components/PumpCards';
import { PumpMappingCard } from '../components/PumpMappingCard';
import { PumpMappingDialog } from '../components/PumpMappingDialog';
import { useNozzlePlan } from '../hooks/useNozzlePlan';

export function NozzlesSection({ onSaved }: { onSaved?(): void }): ReactNode {
  const { t } = useTranslation(['controller', 'common']);
  const { nozzles, fuels, source, suggested, edited, edit, discard, save } = useNozzlePlan(onSaved);
  const leaving = useUnsavedChanges(edited);
  const [openPumpNo, setOpenPumpNo] = useState<number | null>(null);
  const pumps = [...groupBy(nozzles, ({ pumpNo }) => pumpNo)];
  const byHand = source === 'byHand';

  const [lastPumpNo, lastNozzles] = pumps.at(-1) ?? [0, [{ nozzleNo: 1, productId: null }]];
  /** A station's pumps are mostly alike, so a new one starts as a copy of the last. */
  const addPump = (): void => {
    edit(Object.fromEntries(lastNozzles.map(({ nozzleNo, productId }) => [nozzleIdOf(lastPumpNo + 1, nozzleNo), productId])));
    if (lastPumpNo === 0) setOpenPumpNo(1);
  };
  const adding = { icon: 'plus', label: t('nozzles.addPump'), onPress: addPump } as const;

  if (fuels.length === 0) return <EmptyState icon="fuel" title={t('nozzles.noFuels')} message={t('nozzles.noFuelsHelp')} />;
  if (pumps.length === 0 && !byHand) return <LoadingState />;
  if (pumps.length === 0)
    return <EmptyState icon="gas-station" title={t('nozzles.none')} message={t('nozzles.noneHelp')} action={adding} />;

  const footer = (edited || suggested) && (
    <Column grow gap="sm">
      <Notice message={save.error} />
      <Row>
        {edited && <Button grow variant="outline" label={t('common:discard.confirm')} onPress={discard} />}
        <Button grow label={t('common:save')} busy={save.busy} onPress={save.run} />
      </Row>
    </Column>
  );

  return (
    <Page width="page" footer={footer}>
      <Notice tone="warning" message={byHand && t('nozzles.noController')} />
      <Notice tone="info" message={suggested && t('nozzles.suggested')} />
      {source === 'controller' && <GradesCard nozzles={nozzles} fuels={fuels} onEdit={edit} />}
      <PumpCards>
        {pumps.map(([pumpNo, own]) => (
          <PumpMappingCard key={pumpNo} pumpNo={pumpNo} nozzles={own} fuels={fuels} onPress={() => setOpenPumpNo(pumpNo)} />
        ))}
      </PumpCards>
      {byHand && pumpNoSchema.safeParse(lastPumpNo + 1).success && <Button variant="outline" {...adding} />}
      {openPumpNo !== null && (
        <PumpMappingDialog
          pumpNo={openPumpNo}
          nozzles={nozzles.filter(({ pumpNo }) => pumpNo === openPumpNo)}
          fuels={fuels}
          byHand={source !== 'controller'}
          onEdit={edit}
          onClose={() => setOpenPumpNo(null)}
        />
      )}
      <DiscardDialog question={leaving} />
    </Page>
  );
}
