import { mailReceipt } from '@pumpside/domain/api/mail';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

export function useMailReceipt(saleId: string): Action<[to: string]> {
  const { management } = useServices();
  const { i18n } = useTranslation();
  return useAction(to => management.call(mailReceipt, { params: { id: saleId }, body: { to, language: i18n.language } }));
}
