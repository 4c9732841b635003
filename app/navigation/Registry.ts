import type { ComponentType } from 'react';
import type { SettingsSection } from '@/features/settings/sections';
import type { TextKey } from '@/shared/locales/i18n';
import type { Routes, ScreenProps, TabParams } from '@/shared/navigation/routes';

export type RouteScreens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export interface TabEntry {
  screen: ComponentType;
  /** Drawn on the tab's icon, usually a `TabBadge`. */
  badge?: ComponentType;
}

/** What a group of slices adds to the app. Each file in `registry/` also declares its routes' params in `Routes`. */
export interface Registry {
  /** Screens that open over the tabs. */
  routes?: RouteScreens;
  /** The same, for an administrator who has typed their password. */
  managerRoutes?: RouteScreens;
  /** Screens that open over Sign-in. */
  publicRoutes?: RouteScreens;
  /** Each opens a public route with `{ serverUrl }`, the checked address from the form. */
  signInLinks?: { label: TextKey; route: keyof Routes }[];
  /** A manager route without params, opened once after binding has created the station. */
  afterBinding?: keyof Routes;
  tabs?: { [Name in Exclude<keyof TabParams, 'Settings'>]?: TabEntry };
  settings?: SettingsSection[];
  /** On every top bar of a bound till, also locked or signed out, and over every sheet. It is rendered outside any screen too. */
  stopAll?: ComponentType;
  /** Mounted beside the navigator, under the lock, for as long as the till can sell. */
  overlays?: ComponentType[];
}
