import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { loadNotePage } from '../../services/notes/list';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';

// Long enough for a list to take over a search's result.
const SEARCH_KEPT_MS = 1000;

const notePages = ({ query, categoryId = null }, zone) => ({
  queryKey: [TOPICS.notes, 'list', query.trim(), categoryId, zone],
  queryFn: ({ pageParam }) => loadNotePage({ query, categoryId, before: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

const joinPages = ({ pages }) => pages.flatMap((page) => page.rows);

export const useNotePages = (filter) =>
  useInfiniteQuery({
    ...notePages(filter, useClock().zone),
    select: joinPages,
    placeholderData: keepPreviousData,
  });

/** `[query, search]`. The query changes once its notes are read, so a key draws the list only once. */
export function useNoteSearch(categoryId) {
  const { zone } = useClock();
  const [query, setQuery] = useState('');
  const latest = useRef('');
  async function search(text) {
    latest.current = text;
    const options = notePages({ query: text, categoryId }, zone);
    await queryClient.prefetchInfiniteQuery({ ...options, gcTime: SEARCH_KEPT_MS });
    if (latest.current === text) setQuery(text);
  }
  return [query, search];
}
