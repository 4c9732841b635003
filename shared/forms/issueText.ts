import type { z } from 'zod';
import { currentFormat } from '@/shared/locales/format';
import { i18n } from '@/shared/locales/i18n';

/** Words for a broken rule. A number's limits are in its stored unit, so `places` says how to show them. */
export function issueText(issue: z.core.$ZodRawIssue, places: number = 0): string {
  if (issue.input === '') return i18n.t('invalid.required');
  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin === 'string') return i18n.t('invalid.tooShort', { count });
      if (issue.origin === 'array') return i18n.t('invalid.chooseSome', { count });
      return i18n.t('invalid.tooSmall', { limit: currentFormat().typed(issue.inclusive ? count : count + 1, places) });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      if (issue.origin === 'string') return i18n.t('invalid.tooLong', { count });
      if (issue.origin === 'array') return i18n.t('invalid.chooseFewer', { count });
      return i18n.t('invalid.tooBig', { limit: currentFormat().typed(issue.inclusive ? count : count - 1, places) });
    }
    case 'invalid_value':
      return i18n.t('invalid.choose');
    case 'invalid_type':
      return i18n.t('invalid.required');
    default:
      return i18n.t(issue.code === 'invalid_format' && issue.format === 'email' ? 'invalid.email' : 'invalid.other');
  }
}
