import { closeAttentionItem, type AttentionItem } from '@pumpside/domain/api/attention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useServer } from '@/features/management/hooks/useServer';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { TextField } from '@/shared/forms/TextField';
import { AttentionCard } from '../components/AttentionCard';

export function AttentionDetail({ item, onClosed }: { item: AttentionItem; onClosed(): void }): ReactNode {
  const { t } = useTranslation('attention');
  const call = useServer();
  const editor = useEditor({
    schema: closeAttentionItem.body,
    values: { note: '' },
    save: body => call(closeAttentionItem, { params: { id: item.id }, body }).then(onClosed),
  });
  const { closedAt: at, closedBy: name, closingNote } = item;

  if (at) {
    return (
      <Page>
        <Notice
          tone="success"
          title={name ? t('closedBy', { name, at }) : t('closedItself', { at })}
          message={closingNote || t('noNote')}
        />
        <AttentionCard item={item} />
      </Page>
    );
  }
  return (
    <EditorPage editor={editor} saveLabel={t(item.kind === 'dispute' ? 'accept' : 'close')}>
      <AttentionCard item={item} />
      <Card>
        <TextField control={editor.control} name="note" label={t('note')} hint={t('noteHint')} multiline numberOfLines={2} />
      </Card>
    </EditorPage>
  );
}
