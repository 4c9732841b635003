import type { Station } from '@pumpside/domain/catalogue';
import { createStore } from 'zustand/vanilla';
import { createFormat, type Format, type FormatSettings } from './createFormat';
import { i18n } from './i18n';

/** The device's locale with the station's currency and time zone. `app/` keeps it current. */
export const formatSettings = createStore<FormatSettings>(() => ({ locale: 'en' }));

const formats = new Map<string, Format>();

export function formatWith(settings: FormatSettings): Format {
  const key = `${settings.locale} ${settings.currency} ${settings.timeZone}`;
  const format = formats.get(key) ?? createFormat(settings);
  formats.set(key, format);
  return format;
}

export const currentFormat = (): Format => formatWith(formatSettings.getState());

/** For receipts, reports and other text that is made outside React. */
export const formatFor = ({ currency, timeZone }: Pick<Station, 'currency' | 'timeZone'>): Format =>
  formatWith({ locale: formatSettings.getState().locale, currency, timeZone });

// These let a text say `{{amount, money}}` or `{{left, litres}}` and take the stored figure.
for (const name of ['money', 'amount', 'litres', 'quantity', 'unitPrice', 'percent', 'time', 'date', 'dateTime', 'countdown'] as const)
  i18n.services.formatter?.add(name, value => currentFormat()[name](value as never));
