import type { Offer } from '@pumpside/domain/api/coupons';
import type { ManagedRule } from '@pumpside/domain/api/rules';
import { i18n } from '@/shared/locales/i18n';
import { dotted } from '@/shared/locales/phrases';

const t = i18n.getFixedT(null, ['promotions', 'loyalty']);

export const tierText = (tier: ManagedRule['tier']): string => (tier ? t(`loyalty:tier.${tier}`) : t('rule.everyone'));

export const ruleTitle = ({ kind, value }: ManagedRule): string => t(`off.${kind}`, { value });

export const ruleScope = ({ kind, product, tier, priority }: ManagedRule): string =>
  dotted(product?.name ?? t(`rule.any.${kind}`), tierText(tier), t('rule.priority', { priority }));

export function offerTitle({ terms: { kind, value }, product }: Offer): string {
  if (kind === 'productFree') return t(`free.${product?.kind ?? 'goods'}`, { value, product: product?.name });
  return product ? t(`offProduct.${kind}`, { value, product: product.name }) : t(`off.${kind}`, { value });
}

export const offerConditions = ({ terms }: Offer): string[] => [
  t('coupon.valid', { from: terms.validFrom, to: terms.validTo }),
  ...(terms.minTotal > 0 ? [t('coupon.minimum', { amount: terms.minTotal })] : []),
];
