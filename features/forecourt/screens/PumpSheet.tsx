import type { PumpTile } from '@pumpside/domain/forecourt/tile';
import { outstanding } from '@pumpside/domain/sale/balance';
import type { Sale } from '@pumpside/domain/sale/sale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { ReadingDialog } from '../components/ReadingDialog';
import { TypedSaleDialog } from '../components/TypedSaleDialog';
import { WriteOffDialog } from '../components/WriteOffDialog';
import { usePumpCommands } from '../hooks/usePumpCommands';
import { useGrades, usePumpTile } from '../hooks/usePumps';
import { claimable } from '../tileFace';
import { FuelOrderSheet } from './FuelOrderSheet';
import { MoveDialog } from './MoveDialog';
import { PumpFills, type Question } from './PumpFills';

interface Exits {
  /** A preset has gone into the cart, and is to be paid now. */
  onPay(sale: Sale): void;
  /** With a sale, the cashier goes on to whatever that now needs. */
  onDone(sale?: Sale): void;
}

const isClear = (tile: PumpTile): boolean => !tile.obstacle && tile.sales.length + claimable(tile).length === 0;

/** A clear pump opens on a new sale, and any other on what is going on there. */
export function PumpSheet({ pumpNo, onPay, onDone }: Exits & { pumpNo: number }): ReactNode {
  const tile = usePumpTile(pumpNo);
  const [ordering, setOrdering] = useState(tile && isClear(tile));
  if (!tile) return null;
  if (ordering) return <FuelOrderSheet tile={tile} onPay={onPay} onClose={() => onDone()} />;
  return <PumpOverview tile={tile} onNewSale={() => setOrdering(true)} onDone={onDone} />;
}

function PumpOverview({ tile, onNewSale, onDone }: Pick<Exits, 'onDone'> & { tile: PumpTile; onNewSale(): void }): ReactNode {
  const { t } = useTranslation('forecourt');
  const { pumpNo, obstacle, live } = tile;
  const commands = usePumpCommands();
  const grades = useGrades(pumpNo);
  const [question, setQuestion] = useState<Question | null>(null);
  const close = (): void => onDone();
  const onCancel = (): void => setQuestion(null);
  const stop = useAction(() => commands.stop(pumpNo).then(close));
  const fillUp = useAction((nozzleId: string) => commands.fillUp(nozzleId).then(close));
  const lifted = !obstacle && grades.find(({ nozzleNo }) => nozzleNo === tile.liftedNozzleNo);

  const footer = live ? (
    <Button grow large variant="danger" icon="stop-circle" label={t('stopPump')} busy={stop.busy} onPress={stop.run} />
  ) : (
    <>
      <Button
        grow
        large
        variant="outline"
        label={t('newSale')}
        disabledReason={obstacle && t(`obstacle.${obstacle}`)}
        onPress={onNewSale}
      />
      {lifted && (
        <Button
          grow
          large
          label={t('order.authorizeGrade', { name: lifted.label })}
          busy={fillUp.busy}
          onPress={() => fillUp.run(lifted.id)}
        />
      )}
    </>
  );

  return (
    <>
      <Sheet title={t('pump', { pump: pumpNo })} onClose={close} footer={footer}>
        <Notice message={stop.error ?? fillUp.error} />
        <PumpFills tile={tile} grades={grades} onAsk={setQuestion} onDone={onDone} />
        {isClear(tile) && <Notice tone="success" message={t('clear')} />}
        {(obstacle === 'unreachable' || obstacle === 'pumpOffline') && (
          <>
            <Notice tone="warning" title={t(`obstacle.${obstacle}`)} message={t(`obstacleHelp.${obstacle}`)} />
            {!live && (
              <Button variant="outline" icon="pencil-outline" label={t('typed.action')} onPress={() => setQuestion({ kind: 'typeIn' })} />
            )}
          </>
        )}
      </Sheet>

      {question?.kind === 'move' && <MoveDialog sale={question.sale} onMoved={close} onCancel={onCancel} />}
      {question?.kind === 'typeIn' && (
        <TypedSaleDialog grades={grades} onSubmit={reading => commands.typeIn(reading).then(onDone)} onCancel={onCancel} />
      )}
      {question?.kind === 'reading' && (
        <ReadingDialog
          lastHeard={live?.volume ?? 0}
          onSubmit={volume => commands.release(pumpNo, volume).then(onDone)}
          onCancel={onCancel}
        />
      )}
      {question?.kind === 'writeOff' && (
        <WriteOffDialog
          kind={question.as}
          amount={outstanding(question.sale)}
          onSubmit={details => commands.writeOff(question.sale.id, { kind: question.as, ...details }).then(onDone)}
          onCancel={onCancel}
        />
      )}
    </>
  );
}
