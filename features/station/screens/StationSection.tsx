import { readStation } from '@pumpside/domain/api/station';
import type { ReactNode } from 'react';
import { useServerData } from '@/features/management/hooks/useServer';
import { Loaded } from '@/shared/components/Loaded';
import { StationEditor } from './StationEditor';

export function StationSection({ onSaved }: { onSaved?(): void }): ReactNode {
  return <Loaded query={useServerData(readStation, {})}>{settings => <StationEditor settings={settings} onSaved={onSaved} />}</Loaded>;
}
