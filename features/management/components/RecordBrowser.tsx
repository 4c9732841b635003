import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListDetail } from '@/shared/components/ListDetail';
import { PagedList, type PagedListProps } from './PagedList';
import { RecordPane } from './RecordPane';

interface Props<Item> extends PagedListProps<Item> {
  /** The open record or form, or null. */
  detail: ReactNode;
  openId: string | number | null | undefined;
  /** Stands beside the list while nothing is open. */
  prompt: string;
  onClose(): void;
}

/** A paged, searchable list with the open record beside it, or in its place on a narrow window. */
export function RecordBrowser<Item extends { id: string | number }>({ detail, openId, prompt, onClose, ...list }: Props<Item>): ReactNode {
  return (
    <ListDetail
      list={<PagedList {...list} />}
      detail={
        detail && (
          <RecordPane key={openId} onClose={onClose}>
            {detail}
          </RecordPane>
        )
      }
      placeholder={<EmptyState icon="gesture-tap" title={prompt} />}
      onCloseDetail={onClose}
    />
  );
}
