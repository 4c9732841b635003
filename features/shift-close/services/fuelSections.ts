import type { MeterCheck, ShiftReport } from '@pumpside/domain/counter/report';
import { sumBy } from '@pumpside/domain/money';
import type { ReceiptRow, ReceiptSection } from '@pumpside/domain/receipts/receipt';
import { detail, row, rowsOf, section } from '@/features/receipts/services/layout';
import type { Format } from '@/shared/locales/createFormat';
import { i18n } from '@/shared/locales/i18n';

const t = i18n.getFixedT(null, 'shift-close', 'report');

export function gradeSection({ grades }: ShiftReport, format: Format): ReceiptSection {
  const rows = grades.flatMap(({ name, volume, amount, volumeWrittenOff }) => [
    row(t('grade', { name, volume: format.litres(volume) }), format.amount(amount)),
    volumeWrittenOff > 0 && detail(t('litresWrittenOff'), format.litres(volumeWrittenOff)),
  ]);
  const volume = format.litres(sumBy(grades, grade => grade.volume));
  return section([...rows, row(t('allGrades', { volume }), format.amount(sumBy(grades, grade => grade.amount)), 'strong')], t('byGrade'));
}

function nozzleRows(meter: MeterCheck, sold: ShiftReport['nozzles'][number] | undefined, format: Format): ReceiptRow[] {
  const { pumpNo, nozzleNo, opening, closing, recorded, carriedOver, difference, shared } = meter;
  const { volume = 0, amount = 0, volumeWrittenOff = 0, volumeUnderReview = 0 } = sold ?? {};
  const reading = (value: number | null): string => (value === null ? t('notRead') : format.litres(value));
  return rowsOf([
    row(t('nozzle', { pumpNo, nozzleNo }), format.amount(amount), 'strong'),
    detail(t('litresSold'), format.litres(volume)),
    volumeWrittenOff > 0 && detail(t('litresWrittenOff'), format.litres(volumeWrittenOff)),
    volumeUnderReview !== 0 && detail(t('underReview'), format.litres(volumeUnderReview)),
    carriedOver !== 0 && detail(t('carriedOver'), format.litres(-carriedOver)),
    detail(t('meterOpening'), reading(opening)),
    detail(t('meterClosing'), reading(closing)),
    difference !== null && detail(t('meterMoved'), format.litres(recorded + difference)),
    difference !== null && difference !== 0 && row(t(shared ? 'sharedDifference' : 'difference'), format.litres(difference), 'strong'),
  ]);
}

/** Nozzles that neither moved nor have any litres recorded are only counted. */
export function nozzleSection({ meters, nozzles }: ShiftReport, format: Format): ReceiptSection {
  const soldAt = (meter: MeterCheck): ShiftReport['nozzles'][number] | undefined =>
    nozzles.find(({ pumpNo, nozzleNo }) => pumpNo === meter.pumpNo && nozzleNo === meter.nozzleNo);
  const used = meters.filter(meter => soldAt(meter) || meter.difference);
  const differing = meters.filter(({ difference }) => difference);
  const unchecked = meters.filter(({ difference }) => difference === null).length;
  return section(
    [
      meters.length === 0 ? row(t('noMeters')) : row(t('metersAgree'), format.count(meters.length - differing.length - unchecked)),
      differing.length > 0 && row(t('metersDiffer'), format.count(differing.length), 'strong'),
      differing.length > 0 && detail(t('differenceNote')),
      unchecked > 0 && row(t('metersUnread'), format.count(unchecked)),
      ...used.flatMap(meter => nozzleRows(meter, soldAt(meter), format)),
    ],
    t('byNozzle')
  );
}
