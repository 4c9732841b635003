import type { Instant } from '@pumpside/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { isBatch, type Issue } from '../couponForm';

const TONES = { valid: 'success', upcoming: 'info', used: 'neutral', ended: 'neutral' } as const;

function stateOf(issue: Issue, now: Instant): keyof typeof TONES {
  if (isBatch(issue) ? issue.used === issue.size : issue.usedAt !== null) return 'used';
  if (now >= issue.terms.validTo) return 'ended';
  return now < issue.terms.validFrom ? 'upcoming' : 'valid';
}

export function IssueBadge({ issue, now }: { issue: Issue; now: Instant }): ReactNode {
  const { t } = useTranslation('promotions');
  const state = stateOf(issue, now);
  return <Badge label={t(`coupon.state.${state}`)} tone={TONES[state]} />;
}
