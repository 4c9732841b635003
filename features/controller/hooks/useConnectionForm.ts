import { stationSchema } from '@pumpside/domain/catalogue';
import { stationKeySchema } from '@pumpside/domain/link/stationKey';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { blankOr } from '@/shared/forms/typed';
import { useZodForm } from '@/shared/forms/useZodForm';
import { showToast } from '@/shared/hooks/toast';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/hooks/useServices';
import type { BridgeAddress } from '../address';
import type { Connection, ConnectionTest } from '../services/ControllerSetup';

/** A name of digits and dots is a mistyped address, which a browser would quietly read as another. */
const hostSchema = z.union([z.ipv4(), z.ipv6(), z.hostname().regex(/[a-z]/i)]);

const formSchema = z.object({
  host: z
    .string()
    .trim()
    .refine(host => hostSchema.safeParse(host).success, 'controller:invalid.host'),
  port: z
    .string()
    .trim()
    .refine(port => /^\d+$/.test(port) && stationSchema.shape.controllerPort.safeParse(Number(port)).success, 'controller:invalid.port')
    .transform(Number),
  tls: z.boolean(),
  key: blankOr(stationKeySchema),
});

interface Step {
  run(): unknown;
  busy: boolean;
}

export interface ConnectionForm {
  control: Control<z.input<typeof formSchema>, unknown, Connection>;
  key: 'missing' | 'unshared' | 'kept';
  search: Step & { found: BridgeAddress[] | null; choose(address: BridgeAddress): void };
  test: Step & { result: ConnectionTest | null };
  save: Step;
  error: string | null;
  edited: boolean;
}

export function useConnectionForm(onSaved?: () => void): ConnectionForm {
  const { t } = useTranslation();
  const { controllerSetup, stationCache, stationKey } = useServices();
  const { controllerHost, controllerPort, controllerTls } = stationCache.requireStation();
  const form = useZodForm(formSchema, { host: controllerHost ?? '', port: String(controllerPort), tls: controllerTls, key: '' });
  const key = useStore(stationKey.store, ({ key, typedBy }) => (key === null ? 'missing' : typedBy ? 'unshared' : 'kept'));
  const [found, setFound] = useState<BridgeAddress[] | null>(null);
  const [result, setResult] = useState<ConnectionTest | null>(null);

  const search = useAction(async () => {
    setFound(null);
    if (await form.trigger('port')) setFound(await controllerSetup.discover(Number(form.getValues('port'))));
  });
  const save = useAction(async (connection: Connection) => {
    setResult(null);
    await controllerSetup.saveConnection(connection);
    form.reset({ ...form.getValues(), key: '' });
    showToast(t('saved'), 'success');
    onSaved?.();
  });
  const { clearError } = save;
  const test = useAction(async (connection: Connection) => {
    clearError();
    setResult(null);
    setResult(await controllerSetup.test(connection));
  });

  // A verdict is about what was typed at the time.
  useEffect(() => {
    const callback = (): void => {
      setResult(null);
      clearError();
    };
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, clearError]);

  const choose = ({ host, tls }: BridgeAddress): void => {
    form.setValue('host', host, { shouldDirty: true, shouldValidate: true });
    form.setValue('tls', tls, { shouldDirty: true });
    setFound(null);
  };

  return {
    control: form.control,
    edited: form.formState.isDirty,
    key,
    search: { ...search, found, choose },
    test: { busy: test.busy, run: form.handleSubmit(test.run), result },
    save: { busy: save.busy, run: form.handleSubmit(save.run) },
    error: save.error ?? test.error ?? search.error,
  };
}
