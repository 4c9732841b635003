import type { Offer } from '@pumpside/domain/api/coupons';
import { useStation } from '@/features/sign-in/hooks/useSession';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { couponPage } from '../couponPage';

export function useCouponPrint(offer: Offer): Action<[codes: string[]]> {
  const { documents, clock } = useServices();
  const station = useStation();
  return useAction(async (codes: string[]) => {
    // Drawing hundreds of codes holds the screen, so the button gets a frame to show that it is busy.
    await new Promise<void>(resolve => clock.after(20, resolve));
    await documents.print(couponPage(offer, codes, offer.ownedBy ?? station?.name ?? ''));
  });
}
