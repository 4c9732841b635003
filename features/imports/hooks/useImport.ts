import {
  getImportProgress,
  MAX_IMPORT_BYTES,
  previewImport,
  runImport,
  uploadImport,
  type ImportChoices,
  type ImportCounts,
  type ImportKind,
  type ImportPreview,
} from '@pumpside/domain/api/imports';
import { Refusal } from '@pumpside/domain/refusal';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { FRESH, useServer } from '@/features/management/hooks/useServer';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import { pickFile } from './pickFile';

const PROGRESS_EVERY_MS = 500;

export type Corrections = Omit<ImportChoices, 'kind'>;

export interface Import {
  kind: ImportKind;
  setKind(kind: ImportKind): void;
  fileName: string | null;
  choose: Action;
  corrections: Corrections;
  correct(corrections: Corrections): void;
  preview: UseQueryResult<ImportPreview>;
  run: Action;
  step: 'upload' | 'preview' | 'run' | null;
  progress: { done: number; total: number } | undefined;
  outcome: { fileName: string; counts: ImportCounts } | null;
}

export function useImport(): Import {
  const { management } = useServices();
  const call = useServer();
  const [choices, setChoices] = useState<ImportChoices>({ kind: 'products' });
  const [file, setFile] = useState<{ id: string; name: string } | null>(null);
  const [uploading, setUploading] = useState(false);
  const [outcome, setOutcome] = useState<Import['outcome']>(null);
  const { kind, ...corrections } = choices;

  const choose = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    if (picked.size > MAX_IMPORT_BYTES) throw new Refusal('api:fileTooLarge');
    setFile(null);
    setOutcome(null);
    setChoices({ kind });
    run.clearError();
    setUploading(true);
    try {
      setFile({ ...(await management.call(uploadImport, { body: await picked.read() })), name: picked.name });
    } finally {
      setUploading(false);
    }
  });

  const preview = useQuery<ImportPreview>({
    ...FRESH,
    // Reading a large file again takes seconds, so only a correction does it.
    staleTime: Infinity,
    queryKey: ['import', `${kind} ${file?.id}`, corrections],
    placeholderData: (last, query) => (query?.queryKey[1] === `${kind} ${file?.id}` ? last : undefined),
    queryFn: file ? () => management.call(previewImport, { params: file, body: choices }) : skipToken,
  });

  const run = useAction(async () => {
    if (!file) return;
    setOutcome({ fileName: file.name, counts: await call(runImport, { params: file, body: { ...choices, fileName: file.name } }) });
    setFile(null);
  });

  const step = uploading ? 'upload' : run.busy ? 'run' : preview.isFetching ? 'preview' : null;
  const { data: progress } = useQuery({
    ...FRESH,
    queryKey: ['import progress', file?.id, step],
    queryFn: file && step ? () => management.call(getImportProgress, { params: file }) : skipToken,
    refetchInterval: PROGRESS_EVERY_MS,
  });

  return {
    ...{ kind, corrections, choose, preview, run, step, outcome },
    // A finished count is left over from the pass before.
    progress: progress && progress.done < progress.total ? progress : undefined,
    fileName: file?.name ?? null,
    setKind: chosen => setChoices({ kind: chosen }),
    correct: changed => setChoices({ kind, ...changed }),
  };
}
