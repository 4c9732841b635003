import type { ImportLayout, Problem } from '@pumpside/domain/api/imports';
import { i18n } from '@/shared/locales/i18n';

const t = i18n.getFixedT(null, 'imports');

export const problemText = ({ cause, field = 'name', value = '' }: Problem): string =>
  t(`problem.${cause}`, { field: t(`field.${field}`), value });

export const undecidedText = ({ cause, field }: ImportLayout['undecided'][number]): string =>
  t(`undecided.${cause}`, { field: t(`field.${field}`) });
