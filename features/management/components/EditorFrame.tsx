import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { DiscardDialog } from '@/shared/components/DiscardDialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Column } from '@/shared/components/Stack';
import type { Editor } from '../hooks/useEditor';
import { ConflictNotice, type FieldWords } from './ConflictNotice';

interface Props<Values extends FieldValues, Output> extends FieldWords<NoInfer<Values>> {
  editor: Editor<Values, Output>;
  saveLabel?: string;
  children?: ReactNode;
}

/** Pinned, so that a failed save is seen however far the form has scrolled. */
function SaveBar<Values extends FieldValues, Output>({ editor, saveLabel, labels, show }: Props<Values, Output>): ReactNode {
  const { t } = useTranslation(['common', 'management']);
  const { clashes, discard, error, busy, submit } = editor;
  const [putOff, setPutOff] = useState(false);
  const save = (): Promise<void> => {
    setPutOff(false);
    return submit();
  };
  return (
    <Column grow gap="sm">
      {clashes?.length === 0 && <ConflictNotice clashes={clashes} />}
      <Notice message={error} />
      <Button label={saveLabel ?? t('save')} busy={busy} onPress={save} />
      <Dialog open={Boolean(clashes?.length) && !putOff} title={t('management:conflict.dialog')} onClose={() => setPutOff(true)}>
        <ConflictNotice clashes={clashes ?? []} labels={labels} show={show} />
      </Dialog>
      <DiscardDialog question={discard} />
    </Column>
  );
}

/** A form that fills a section or a detail pane. */
export function EditorPage<Values extends FieldValues, Output>({ children, ...bar }: Props<Values, Output>): ReactNode {
  return <Page footer={<SaveBar {...bar} />}>{children}</Page>;
}

/** A short form over the screen. */
export function EditorDialog<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { title: string; onClose(): void }
): ReactNode {
  const { title, onClose, children, ...bar } = props;
  return (
    <Dialog title={title} onClose={() => bar.editor.discard.before(onClose)} footer={<SaveBar {...bar} />}>
      {children}
    </Dialog>
  );
}
