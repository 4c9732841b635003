import { parseDecimal } from '@pumpside/domain/decimal';
import { amountSchema, centilitresSchema, percentSchema, unitPriceSchema } from '@pumpside/domain/money';
import { z } from 'zod';
import { currentFormat } from '@/shared/locales/format';
import { i18n } from '@/shared/locales/i18n';
import { issueText } from './issueText';

function checked<Rule extends z.ZodType>(rule: Rule, input: unknown, context: z.RefinementCtx, places?: number): z.output<Rule> {
  const result = rule.safeParse(input, { error: issue => issueText(issue, places) });
  if (result.success) return result.data;
  for (const { message } of result.error.issues) context.addIssue(message);
  return z.NEVER;
}

/** Reads a field's text, typed with a comma or a dot, into whole units of its last place, and holds it to the domain's rule. */
export function typedDecimal<Rule extends z.ZodType>(places: number, rule: Rule): z.ZodType<z.output<Rule>, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text, places);
    if (value !== null) return checked(rule, value, context, places);
    // 20.000 would read as twenty thousand.
    const shown = Math.min(places, 2);
    context.addIssue(i18n.t('invalid.number', { example: currentFormat().typed(places > 2 ? 175 : 20 * 10 ** places, shown) }));
    return z.NEVER;
  });
}

export const typedCents = typedDecimal(2, amountSchema);
export const typedLitres = typedDecimal(2, centilitresSchema);
export const typedUnitPrice = typedDecimal(3, unitPriceSchema);
export const typedPercent = typedDecimal(3, percentSchema);

/** A field that may be left empty, which gives null. */
export function blankOr<Rule extends z.ZodType<unknown, string>>(rule: Rule): z.ZodType<z.output<Rule> | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : checked(rule, text, context)));
}
