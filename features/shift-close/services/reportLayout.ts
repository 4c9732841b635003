import type { Flow, ShiftReport, Tally } from '@pumpside/domain/counter/report';
import { cashMovementSchema, cashVariance, type Shift } from '@pumpside/domain/counter/shift';
import { netFlow } from '@pumpside/domain/counter/shiftTotals';
import type { ReceiptRow, ReceiptSection } from '@pumpside/domain/receipts/receipt';
import { paymentSchema } from '@pumpside/domain/sale/payment';
import { detail, pointsSection, row, rowsOf, section, taxSection, type ReceiptBody } from '@/features/receipts/services/layout';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';
import { gradeSection, nozzleSection } from './fuelSections';

interface ReportFacts extends Pick<ReceiptBody, 'at' | 'operator'> {
  shift: Shift;
  report: ShiftReport;
  /** Null for an X-report. */
  zNumber: number | null;
}

const t = i18n.getFixedT(null, 'shift-close', 'report');
const word = i18n.getFixedT(null, 'receipts');

const tallyRow = (label: string, { count, amount }: Tally, format: Format, sign: 1 | -1 = 1): ReceiptRow =>
  row(t('counted', { label, howMany: format.count(count) }), format.amount(sign * amount));

function flowRows({ sales, topUps, refunds, voids, returns }: Flow, format: Format): ReceiptRow[] {
  const others = [
    ['topUps', topUps],
    ['refunds', -refunds],
    ['voids', -voids],
    ['returns', -returns],
  ] as const;
  return rowsOf([
    row(t('taken'), format.amount(sales)),
    ...others.map(([name, amount]) => amount !== 0 && row(t(name), format.amount(amount))),
  ]);
}

/** Until the count has been typed, there is neither the float nor any sum of the drawer. */
function drawerSection(shift: Shift, { cash, movements }: ShiftReport, format: Format): ReceiptSection {
  const moved = cashMovementSchema.shape.kind.options.map(kind =>
    tallyRow(word(`title.${kind}`), movements[kind], format, kind === 'paidIn' ? 1 : -1)
  );
  const count = cashVariance(shift);
  if (!count) return section([...moved, detail(t('blindNote'))], t('drawer'));
  return section(
    [
      row(t('float'), format.amount(shift.openingFloat)),
      ...flowRows(cash, format),
      ...moved,
      row(t('expectedCash'), format.amount(count.expected), 'strong'),
      row(t('countedCash'), format.amount(count.counted), 'strong'),
      row(t('variance'), format.money(count.variance), 'total'),
    ],
    t('drawer')
  );
}

function salesSection({ sales, discounts, points, returns, takings }: ShiftReport, format: Format): ReceiptSection {
  return section(
    [
      row(t('fuel'), format.amount(sales.fuel)),
      row(t('goods'), format.amount(sales.goods)),
      row(t('discounts'), format.amount(-discounts.rules)),
      row(t('coupons'), format.amount(-discounts.coupons)),
      row(word('paper.paidInPoints'), format.amount(-points.redeemed)),
      sales.unpaid > 0 && row(t('unpaid'), format.amount(-sales.unpaid)),
      { ...tallyRow(t('sales'), sales, format), style: 'strong' },
      tallyRow(t('returns'), returns, format, -1),
      row(t('takings'), format.money(takings), 'total'),
    ],
    t('sales')
  );
}

function outsideSection({ topUps, voids, refunds, unclaimedRefunds, writeOffs }: ShiftReport, format: Format): ReceiptSection {
  const losses = (['driveOff', 'pumpTest', 'voidedFuel'] as const).flatMap(kind => [
    tallyRow(word(`title.${kind}`), writeOffs[kind], format),
    writeOffs[kind].volume > 0 && detail(t('litresWrittenOff'), format.litres(writeOffs[kind].volume)),
  ]);
  return section(
    [
      tallyRow(t('topUps'), topUps, format),
      tallyRow(t('voids'), voids, format),
      tallyRow(t('refunds'), refunds, format),
      tallyRow(t('unclaimedRefunds'), unclaimedRefunds, format),
      ...losses,
    ],
    t('outside')
  );
}

export function reportLayout({ shift, report, zNumber, ...issued }: ReportFacts, format: Format): ReceiptBody {
  const { methods, operators, points, card } = report;
  return {
    ...issued,
    title: t(zNumber === null ? 'x' : 'z'),
    number: zNumber === null ? null : `Z-${String(zNumber).padStart(4, '0')}`,
    facts: [row(t('opened'), format.dateTime(shift.openedAt))],
    sections: [
      salesSection(report, format),
      section(
        paymentSchema.shape.method.options.map(method => row(word(`method.${method}`), format.amount(methods[method]))),
        t('byMethod')
      ),
      section(
        operators.map(operator => tallyRow(operator.name, operator, format)),
        t('byOperator')
      ),
      taxSection(report.tax, format),
      { ...pointsSection({ ...points, used: points.redeemed }, null, format), title: t('points') },
      outsideSection(report, format),
      drawerSection(shift, report, format),
      section([...flowRows(card, format), row(t('terminalTotal'), format.amount(netFlow(card)), 'strong')], t('terminal')),
      gradeSection(report, format),
      nozzleSection(report, format),
    ],
  };
}
