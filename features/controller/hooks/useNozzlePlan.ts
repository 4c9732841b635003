import type { Product } from '@pumpside/domain/catalogue';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showToast } from '@/shared/hooks/toast';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { busyNozzleIds, planNozzles, suggestMapping, type MappingEdits, type PlannedNozzle } from '../mapping';
import { useLink } from './useLink';

export interface NozzlePlan {
  nozzles: PlannedNozzle[];
  fuels: Product[];
  source: 'reading' | 'controller' | 'byHand';
  /** Nothing is saved yet, and what is shown was matched by name. */
  suggested: boolean;
  edited: boolean;
  edit(edits: MappingEdits): void;
  discard(): void;
  save: Action;
}

export function useNozzlePlan(onSaved?: () => void): NozzlePlan {
  const { t } = useTranslation();
  const { controller, controllerSetup, stationCache } = useServices();
  const { status, pumps } = useLink();
  const saved = useStore(stationCache.store, ({ nozzles }) => nozzles);
  const fuels = useStore(stationCache.store, ({ fuels }) => fuels);
  const busy = useStore(
    controller.store,
    useShallow(({ pumps }) => busyNozzleIds(pumps))
  );
  const { data: installed = [], isLoading } = useQuery({
    queryKey: ['controller', 'nozzles', pumps],
    queryFn: () => controllerSetup.readNozzles(),
    enabled: status === 'connected',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const [typed, setTyped] = useState<MappingEdits>({});

  const suggestion = saved.length === 0 ? suggestMapping(installed, fuels) : {};
  const edits = { ...suggestion, ...typed };
  const save = useAction(async () => {
    await controllerSetup.saveMapping(edits);
    setTyped({});
    showToast(t('saved'), 'success');
    onSaved?.();
  });
  const replace = (next: MappingEdits): void => {
    save.clearError();
    setTyped(next);
  };

  return {
    nozzles: planNozzles({ nozzles: saved, installed, edits, busy }),
    fuels,
    source: isLoading || status === 'connecting' ? 'reading' : status === 'connected' && installed.length > 0 ? 'controller' : 'byHand',
    suggested: Object.keys(suggestion).length > 0,
    edited: Object.keys(typed).length > 0,
    edit: more => replace({ ...typed, ...more }),
    discard: () => replace({}),
    save,
  };
}
