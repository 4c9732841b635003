import type { PumpTile, TileStatus } from '@pumpside/domain/forecourt/tile';
import { isUnpaidFill, START_TIMEOUT_MS, type HeldDelivery } from '@pumpside/domain/link/controller';
import { lineValue } from '@pumpside/domain/pricing/lines';
import { netPaid, outstanding, refundsDue, sumOf } from '@pumpside/domain/sale/balance';
import { isDispense } from '@pumpside/domain/sale/fuelEvents';
import { fuelLineOf, type Sale, type SaleLine } from '@pumpside/domain/sale/sale';
import type { TFunction } from 'i18next';
import type { IconName } from '@/shared/components/Icon';
import type { Format } from '@/shared/locales/createFormat';
import { dotted } from '@/shared/locales/phrases';
import type { Tone } from '@/shared/theme/tokens';

/** A tinted tile has fuel or money moving. A white one is only waiting. */
export const STATUS_LOOKS: Record<TileStatus, { tone: Tone; icon: IconName; tinted: boolean }> = {
  unreachable: { tone: 'neutral', icon: 'lan-disconnect', tinted: true },
  offline: { tone: 'neutral', icon: 'power-plug-off', tinted: true },
  idle: { tone: 'neutral', icon: 'circle-outline', tinted: false },
  lifted: { tone: 'attention', icon: 'bell-ring', tinted: false },
  authorized: { tone: 'info', icon: 'timer-sand', tinted: false },
  fueling: { tone: 'info', icon: 'gas-station', tinted: true },
  error: { tone: 'danger', icon: 'alert-circle', tinted: true },
  notArmed: { tone: 'danger', icon: 'gas-station-off', tinted: true },
  toPay: { tone: 'due', icon: 'cash-register', tinted: true },
  refund: { tone: 'refund', icon: 'cash-refund', tinted: true },
  paid: { tone: 'success', icon: 'check-circle', tinted: true },
};

export interface TileFace {
  figure?: string;
  detail?: string;
  /** How much of the preset has flowed, from 0 to 1. */
  progress?: number;
}

interface Words {
  t: TFunction<'forecourt'>;
  format: Format;
}

/** Other tills' unpaid fills, and any fill of a till that does not answer, which may never record it. */
export const claimable = ({ elsewhere }: PumpTile): HeldDelivery[] =>
  elsewhere.filter(held => isUnpaidFill(held) || (held.delivery.volume > 0 && !held.owner?.connected));

/** How many fills wait on the pump besides the one that its tile shows. */
export function stackedBehind(tile: PumpTile): number {
  const showsAnothersFill = tile.status === 'toPay' && !tile.sale;
  return tile.sales.filter(({ id }) => id !== tile.sale?.id).length + claimable(tile).length - Number(showsAnothersFill);
}

function presetOf(line: SaleLine | undefined, { t, format }: Words): string | undefined {
  if (!line?.presetValue) return line && t('mode.fill');
  return line.presetMode === 'amount' ? format.amount(line.presetValue) : format.litres(line.presetValue);
}

/** A sale that is not occupying its pump. */
export function saleFace(sale: Sale, words: Words): TileFace {
  const { t, format } = words;
  const line = fuelLineOf(sale);
  if (sale.state === 'awaitingFuel') return { figure: presetOf(line, words), detail: t('tile.notArmed') };
  if (sale.settlement === 'refundDue' || (sale.settlement === 'due' && netPaid(sale) > 0)) {
    const figure = format.amount(outstanding(sale) - sumOf(refundsDue(sale)));
    return { figure, detail: t('tile.paidAndTook', { paid: sumOf(sale.payments), took: sale.total }) };
  }
  if (!line) return { figure: format.amount(sale.total), detail: t('tile.goodsOnly') };
  return { figure: format.amount(lineValue(line)), detail: t('tile.litresAt', { volume: line.quantity, unitPrice: line.unitPrice }) };
}

function liveFace({ status, sale, obstacle }: PumpTile, live: NonNullable<PumpTile['live']>, now: string, words: Words): TileFace {
  const { t, format } = words;
  const line = sale ? fuelLineOf(sale) : undefined;
  const preset = presetOf(line, words);
  const onAccount = sale && isDispense(sale) && (sale.accountUse?.plate ?? t('tile.account'));
  const detail = (...parts: Parameters<typeof dotted>): string => (obstacle === 'unreachable' ? t('tile.unreachable') : dotted(...parts));

  if (status === 'error') {
    const fault = t(`fault.${live.fault ?? 'pumpFault'}`);
    if (live.volume > 0) return { figure: format.amount(live.amount), detail: fault };
    return sale && netPaid(sale) > 0 ? { figure: preset, detail: dotted(t('tile.prepaid'), fault) } : { detail: fault };
  }
  if (status === 'authorized') {
    const waited = sale?.fueling ? Math.max(0, Date.parse(now) - Date.parse(sale.fueling.authorizedAt)) : null;
    const terms = onAccount || (line?.presetValue && t('tile.prepaid'));
    return {
      figure: preset,
      detail: detail(
        live.otherTill && t('tile.inUseAt', { till: live.otherTill }),
        terms,
        waited !== null && format.countdown(START_TIMEOUT_MS - waited)
      ),
    };
  }
  return {
    figure: format.amount(live.amount),
    detail: detail(format.litres(live.volume), live.otherTill, onAccount || (line?.presetValue && t('tile.prepaidWith', { preset }))),
    progress: line?.presetValue ? Math.min(1, (line.presetMode === 'amount' ? live.amount : live.volume) / line.presetValue) : undefined,
  };
}

export function tileFace(tile: PumpTile, now: string, words: Words): TileFace {
  const { t, format } = words;
  const { status, sale, live } = tile;
  if (live) return liveFace(tile, live, now, words);
  if (sale) return saleFace(sale, words);
  if (status === 'unreachable' || status === 'offline' || status === 'lifted') return { detail: t(`tile.${status}`) };
  const held = tile.elsewhere.find(isUnpaidFill);
  return held
    ? { figure: format.amount(held.delivery.amount), detail: `${format.litres(held.delivery.volume)} · ${held.owner?.name}` }
    : {};
}
