import { createBatch, createCoupon, updateBatch, updateCoupon, type CouponTerms } from '@pumpside/domain/api/coupons';
import { useState } from 'react';
import { useCalendar } from '@/features/management/hooks/useCalendar';
import { useEditor, type Editor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useServer, type CallServer } from '@/features/management/hooks/useServer';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';
import { useServices } from '@/shared/hooks/useServices';
import {
  blankCouponForm,
  couponFormOf,
  couponFormSchema,
  isBatch,
  termsOf,
  type CouponDraft,
  type CouponForm,
  type Issue,
  type IssueKind,
} from '../couponForm';

function update(call: CallServer, issue: Issue, terms: CouponTerms, name?: string): Promise<Issue> {
  const { id, version } = issue;
  return isBatch(issue)
    ? call(updateBatch, { params: { id }, body: { version, terms, name: name ?? issue.name } })
    : call(updateCoupon, { params: { id }, body: { version, terms } });
}

/** Changes what was issued, or issues something of a kind. */
export function useCouponEditor(
  subject: Issue | IssueKind,
  customerId: string | null,
  onSaved: (id: string) => void
): Editor<CouponForm, CouponDraft> {
  const call = useServer();
  const format = useFormat();
  const id = useRequestId();
  const { today, timeZone } = useCalendar();
  const [firstDay] = useState(today);

  function send(draft: CouponDraft): Promise<Issue> {
    if (typeof subject !== 'string')
      return update(call, subject, termsOf(draft, timeZone, subject.terms), 'name' in draft ? draft.name : undefined);
    const terms = termsOf(draft, timeZone);
    return draft.issue === 'batch'
      ? call(createBatch, { body: { id, terms, name: draft.name, size: draft.size } })
      : call(createCoupon, { body: { id, terms, code: draft.code, singleUse: draft.singleUse, customerId } });
  }

  return useEditor({
    schema: couponFormSchema,
    values: typeof subject === 'string' ? blankCouponForm(subject, firstDay) : couponFormOf(subject, format, timeZone),
    save: async draft => onSaved((await send(draft)).id),
    refusals: { codeTaken: 'code', wholePiecesOnly: 'value' },
  });
}

export function useEndNow(issue: Issue): Action {
  const call = useServer();
  const { clock } = useServices();
  return useAction(() => {
    const now = clock.now();
    const { validFrom } = issue.terms;
    return update(call, issue, { ...issue.terms, validFrom: validFrom < now ? validFrom : now, validTo: now });
  });
}
