import type { Page } from '@campus/domain/schemas/common';
import { keepPreviousData, useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Paged } from '@/components/common/PagedList';

interface Options {
  meta?: QueryMeta;
  enabled?: boolean;
  /** Keeps the last results on screen while a new search loads. */
  keepPrevious?: boolean;
}

/** The cache entry is react-query's `InfiniteData<Page<Item>>`. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepPrevious, ...options }: Options = {},
): Paged<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    loadingMore: isFetchingNextPage,
  };
}
