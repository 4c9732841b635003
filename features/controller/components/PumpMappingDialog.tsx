import { nozzleIdOf, nozzleNoSchema } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import type { PlannedNozzle } from '../mapping';
import { FuelSelect, type MappingProps } from './FuelSelect';

interface Props extends MappingProps {
  pumpNo: number;
  /** There is no controller to say which nozzles the pump has. */
  byHand: boolean;
  onClose(): void;
}

export function PumpMappingDialog({ pumpNo, nozzles, byHand, onClose, ...editing }: Props): ReactNode {
  const { t } = useTranslation(['controller', 'common']);
  const nextNozzleNo = (nozzles.at(-1)?.nozzleNo ?? 0) + 1;

  const hintFor = ({ locked, grade }: PlannedNozzle): string | undefined => {
    if (locked) return t('nozzles.locked');
    if (grade !== null) return t('nozzles.grade', { grade });
    return byHand ? undefined : t('nozzles.notInstalled');
  };

  return (
    <Dialog title={t('pump', { pumpNo })} onClose={onClose} footer={<Button grow label={t('common:done')} onPress={onClose} />}>
      {nozzles.map(nozzle => (
        <FuelSelect
          key={nozzle.id}
          label={t('nozzle', { nozzleNo: nozzle.nozzleNo })}
          hint={hintFor(nozzle)}
          nozzles={[nozzle]}
          {...editing}
        />
      ))}
      {byHand && nozzleNoSchema.safeParse(nextNozzleNo).success && (
        <Button
          variant="text"
          icon="plus"
          label={t('nozzles.addNozzle')}
          onPress={() => editing.onEdit({ [nozzleIdOf(pumpNo, nextNozzleNo)]: null })}
        />
      )}
    </Dialog>
  );
}
