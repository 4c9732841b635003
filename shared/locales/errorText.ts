import { Refusal } from '@pumpside/domain/refusal';
import { ApiError } from '@/shared/api/errors';
import { StorageFailure } from '@/shared/database/Database';
import './format';
import { i18n, textOf } from './i18n';

/** What happened and what to do, in a cashier's words. */
export function errorText(error: unknown): string {
  if (error instanceof StorageFailure) return i18n.t('error.storage');
  const text = error instanceof Refusal ? textOf(error.code, error.details) : null;
  return text ?? (error instanceof ApiError ? error.message : i18n.t('error.unexpected'));
}
