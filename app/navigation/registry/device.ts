import { CatalogueSection } from '@/features/settings/screens/CatalogueSection';
import { DisplaySection } from '@/features/settings/screens/DisplaySection';
import { SignOutSection } from '@/features/settings/screens/SignOutSection';
import { ApprovalPrompt } from '@/features/sign-in/screens/ApprovalPrompt';
import { PasswordSection } from '@/features/sign-in/screens/PasswordSection';
import { PinSection } from '@/features/sign-in/screens/PinSection';
import type { Registry } from '../Registry';

const everyone = { group: 'device', role: 'cashier' } as const;

export const device: Registry = {
  overlays: [ApprovalPrompt],
  settings: [
    {
      ...everyone,
      id: 'refresh',
      title: 'settings:catalogue.title',
      icon: 'database-sync-outline',
      needs: ['device'],
      component: CatalogueSection,
    },
    { ...everyone, id: 'display', title: 'settings:display.title', icon: 'theme-light-dark', component: DisplaySection },
    { ...everyone, id: 'pin', title: 'settings:pin', icon: 'dialpad', needs: ['device'], component: PinSection },
    { ...everyone, id: 'password', title: 'settings:password', icon: 'key-outline', component: PasswordSection },
    { ...everyone, id: 'signOut', title: 'settings:signOut.title', icon: 'logout', component: SignOutSection },
  ],
};
