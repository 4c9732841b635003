import type { Receipt } from '@pumpside/domain/receipts/receipt';
import { actorOf } from '@pumpside/domain/staff';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useOperator } from '@/features/sign-in/hooks/useOperator';
import { useStation } from '@/features/sign-in/hooks/useSession';
import { showError } from '@/shared/hooks/toast';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { errorText } from '@/shared/locales/errorText';
import type { PrinterSetup } from '../repositories/printerSetup';
import type { StoredReceipt } from '../repositories/ReceiptRepository';

export function useHandOut(stored: StoredReceipt | null | undefined): { print: Action; share: Action; atPrinter: boolean } {
  const { printing } = useServices();
  return {
    print: useAction(() => stored && printing.print(stored).catch(showError)),
    share: useAction(() => stored && printing.share(stored).catch(showError)),
    atPrinter: useStore(printing.store, ({ waiting }) => waiting.some(job => job.stored !== null && job.stored.id === stored?.id)),
  };
}

export interface PrintFailure {
  reason: string;
  /** Zero when only the drawer failed. */
  receiptCount: number;
  retry(): void;
  dismiss(): void;
}

export function usePrintFailure(): PrintFailure | null {
  const { printing } = useServices();
  const failure = useStore(printing.store, view => view.failure);
  return (
    failure && {
      reason: errorText(failure.error),
      receiptCount: failure.jobs.filter(job => job.stored).length,
      retry: () => printing.retry(),
      dismiss: () => printing.dismissFailure(),
    }
  );
}

interface PrinterSettings {
  setup: PrinterSetup;
  printerNames: UseQueryResult<string[]>;
  testPage: Receipt | null;
  change: Action<[Partial<PrinterSetup>]>;
  test: Action;
}

export function usePrinterSettings(): PrinterSettings {
  const { printing, networkPrinters, receipts, controller } = useServices();
  const operator = useOperator();
  const testPage = useStation() && operator && receipts.testPage(actorOf(operator));
  const connected = useStore(controller.store, ({ link }) => link === 'connected');
  return {
    setup: useStore(printing.store, view => view.setup),
    printerNames: useQuery({ queryKey: ['printers', connected], queryFn: () => networkPrinters.list() }),
    testPage,
    change: useAction((change: Partial<PrinterSetup>) => printing.changeSetup(change)),
    test: useAction(() => testPage && printing.printTestPage(testPage)),
  };
}
