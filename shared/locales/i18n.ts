import { createInstance, type ParseKeys } from 'i18next';
import { en } from './en/texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

type Namespace = keyof typeof en;

/** A key with its namespace, such as `common:cancel`. */
export type TextKey = { [Name in Namespace]: `${Name}:${ParseKeys<Name> & string}` }[Namespace];

export const i18n = createInstance();

// Whoever puts text into a page or a printer command escapes it there.
void i18n.init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const translate = (key: TextKey): string => i18n.t(key as string, key);

/** The text of a key that is known only at run time, such as a refusal's code. Null if there is none. */
export function textOf(key: string, values: Record<string, string | number> = {}): string | null {
  const options = { replace: values, count: typeof values.count === 'number' ? values.count : undefined };
  return i18n.exists(key, options) ? i18n.t(key, key, options) : null;
}
