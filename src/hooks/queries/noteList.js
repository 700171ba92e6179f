import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { loadNotePage } from '../../services/notes/list';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';

const keyOfList = (id) => [TOPICS.notes, 'list', id];

const joinPages = ({ pages }) => ({
  rows: pages.flatMap((page) => page.rows),
  isSearch: pages[0].isSearch,
});

const firstPageOf = (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] };

/**
 * `[notes, search]`: the query of a list, and the call that narrows it to some words. Those are no
 * part of its key, so a letter that leaves the same notes draws nothing.
 */
export function useNoteSearch(categoryId = null) {
  const id = useId();
  const words = useRef('');
  const notes = useInfiniteQuery({
    queryKey: [...keyOfList(id), categoryId, useClock().zone],
    queryFn: ({ pageParam }) =>
      loadNotePage({ query: words.current, categoryId, before: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
  async function search(text) {
    if (text.trim() === words.current) return;
    words.current = text.trim();
    const list = { queryKey: keyOfList(id) };
    await queryClient.cancelQueries(list);
    queryClient.setQueriesData(list, firstPageOf);
    await queryClient.refetchQueries(list);
  }
  return [notes, search];
}
