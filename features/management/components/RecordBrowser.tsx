import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListDetail } from '@/shared/components/ListDetail';
import { PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends PagedListProps<Item> {
  /** The open record or form, or null. Give it the record's id as its key. */
  detail: ReactNode;
  /** Stands beside the list while nothing is open. */
  prompt: string;
  onClose(): void;
}

/** A paged, searchable list with the open record beside it, or in its place on a narrow window. */
export function RecordBrowser<Item extends { id: string | number }>({ detail, prompt, onClose, ...list }: Props<Item>): ReactNode {
  return (
    <ListDetail
      list={<PagedList {...list} />}
      detail={detail}
      placeholder={<EmptyState icon="gesture-tap" title={prompt} />}
      onCloseDetail={onClose}
    />
  );
}
