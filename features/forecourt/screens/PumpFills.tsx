import { needsRelease, type PumpTile } from '@pumpside/domain/forecourt/tile';
import { isRefusal } from '@pumpside/domain/sale/refuse';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { showToast } from '@/shared/hooks/toast';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { dotted } from '@/shared/locales/phrases';
import { FillCard } from '../components/FillCard';
import { usePumpCommands } from '../hooks/usePumpCommands';
import type { PumpGrade } from '../hooks/usePumps';
import { claimable, saleFace, tileFace } from '../tileFace';

/** What a way out has to ask before it is taken. */
export type Question =
  { kind: 'reading' | 'typeIn' } | { kind: 'move'; sale: Sale } | { kind: 'writeOff'; sale: Sale; as: 'driveOff' | 'pumpTest' };

interface Props {
  tile: PumpTile;
  grades: PumpGrade[];
  onAsk(question: Question): void;
  /** With a sale, the cashier goes on to whatever that now needs. */
  onDone(sale?: Sale): void;
}

/** Everything that is going on at a pump, each with its ways out. */
export function PumpFills({ tile, grades, onAsk, onDone }: Props): ReactNode {
  const { t } = useTranslation('forecourt');
  const format = useFormat();
  const now = useNow(1000);
  const commands = usePumpCommands();
  const { run, busy, error } = useAction(async (work: () => Promise<Sale | void>) => onDone((await work()) ?? undefined));
  const release = useAction(() =>
    commands.release(tile.pumpNo).then(onDone, (reason: unknown) => {
      if (!isRefusal(reason, 'readingNeeded')) throw reason;
      onAsk({ kind: 'reading' });
    })
  );
  const { live, status } = tile;
  const gradeOn = (nozzleNo: number | null | undefined): string | undefined =>
    grades.find(grade => grade.nozzleNo === nozzleNo)?.product.name;

  const unstarted = (sale: Sale): ReactNode => (
    <Row>
      <Button grow variant="outline" icon="swap-horizontal" label={t('move.action')} onPress={() => onAsk({ kind: 'move', sale })} />
      <Button grow variant="dangerOutline" label={t('cancelFuel')} busy={busy} onPress={() => run(() => commands.cancel(sale.id))} />
    </Row>
  );
  const unpaid = (sale: Sale): ReactNode => (
    <>
      <Button variant="pay" label={t('takePayment')} onPress={() => onDone(sale)} />
      <Row>
        <Button
          grow
          variant="outline"
          label={t('park.action')}
          onPress={() => run(() => commands.park(sale.id).then(() => showToast(t('park.done'))))}
        />
        <Button grow variant="outline" label={t('writeOff.pumpTest')} onPress={() => onAsk({ kind: 'writeOff', as: 'pumpTest', sale })} />
        <Button
          grow
          variant="dangerOutline"
          label={t('writeOff.driveOff')}
          onPress={() => onAsk({ kind: 'writeOff', as: 'driveOff', sale })}
        />
      </Row>
    </>
  );

  return (
    <>
      <Notice message={error ?? release.error} />
      {live && (
        <FillCard status={status} name={gradeOn(tile.nozzleNo)} {...tileFace(tile, now, { t, format })}>
          {needsRelease(status, tile.obstacle !== 'unreachable') && (
            <Button icon="lock-open-variant-outline" label={t('release.action')} busy={release.busy} onPress={release.run} />
          )}
          {tile.sale?.state === 'awaitingFuel' && status !== 'fueling' && live.volume === 0 && unstarted(tile.sale)}
        </FillCard>
      )}
      {tile.sales.map(sale => {
        const waiting = sale.state === 'awaitingFuel';
        if (waiting && live && sale.id === tile.sale?.id) return null;
        const due = sale.settlement === 'due';
        const name = dotted(gradeOn(sale.fueling?.nozzleNo), sale.fueling && format.time(sale.fueling.authorizedAt));
        return (
          <FillCard key={sale.id} status={waiting ? 'notArmed' : due ? 'toPay' : 'refund'} name={name} {...saleFace(sale, { t, format })}>
            {waiting ? unstarted(sale) : due ? unpaid(sale) : <Button label={t('giveRefund')} onPress={() => onDone(sale)} />}
          </FillCard>
        );
      })}
      {claimable(tile).map(({ delivery: { id, nozzleNo, volume, amount }, origin, owner }) => (
        <FillCard
          key={id}
          status={origin === 'prepaid' ? 'paid' : 'toPay'}
          name={gradeOn(nozzleNo)}
          figure={format.amount(amount)}
          detail={t(owner?.connected ? 'takeOver.waitingAt' : 'takeOver.silent', { volume, till: owner?.name })}
        >
          <Button icon="transfer-down" label={t('takeOver.action')} busy={busy} onPress={() => run(() => commands.takeOver(id))} />
        </FillCard>
      ))}
    </>
  );
}
