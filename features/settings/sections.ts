import type { Role } from '@pumpside/domain/staff';
import type { ComponentType } from 'react';
import type { IconName } from '@/shared/components/Icon';
import type { TextKey } from '@/shared/locales/i18n';

export const SECTION_GROUPS = ['shift', 'station', 'reports', 'manage', 'device'] as const;

export interface SettingsSection {
  /** `openTab('Settings', { section: id })` opens it. */
  id: string;
  title: TextKey;
  icon: IconName;
  group: (typeof SECTION_GROUPS)[number];
  /** The lowest role that sees it. */
  role: Role;
  /** It is listed only on a bound `device`, or only during a `shift`; with `password` it asks for that before it opens. */
  needs?: readonly ('device' | 'shift' | 'password')[];
  /** Fills the pane under the top bar, usually with a `Page`. */
  component: ComponentType;
}
