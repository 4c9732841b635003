import { ControllerSection } from '@/features/controller/screens/ControllerSection';
import { MetersSection } from '@/features/controller/screens/MetersSection';
import { NozzlesSection } from '@/features/controller/screens/NozzlesSection';
import type { Registry } from '../Registry';

const SECTIONS = [
  { id: 'controller', title: 'controller:section.controller', icon: 'lan-connect', component: ControllerSection },
  { id: 'nozzles', title: 'controller:section.nozzles', icon: 'gas-station-outline', component: NozzlesSection },
  { id: 'meters', title: 'controller:section.meters', icon: 'counter', component: MetersSection },
] as const;

export const controller: Registry = {
  settings: SECTIONS.map(section => ({ ...section, group: 'station', role: 'supervisor', needs: ['device'] })),
};
