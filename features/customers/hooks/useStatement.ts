import { exportStatement, getStatement, printStatement, type Statement } from '@pumpside/domain/api/accounts';
import type { Period } from '@pumpside/domain/period';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/features/management/hooks/useExport';
import { useServer, useServerData } from '@/features/management/hooks/useServer';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';

export function useStatement(id: string, period: Period): { statement: UseQueryResult<Statement>; print: Action; download: Action } {
  const { documents } = useServices();
  const call = useServer();
  const worded = { params: { id }, query: { ...period, language: useTranslation().i18n.language } };
  return {
    statement: useServerData(getStatement, { params: { id }, query: period }),
    print: useAction(async () => documents.print((await call(printStatement, worded)).html)),
    download: useExport(exportStatement, worded),
  };
}
