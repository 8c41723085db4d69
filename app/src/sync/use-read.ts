import { useNavigation } from '@react-navigation/native';
import type { Page } from '@tam/core/contract/output';
import type { Problem } from '@tam/core/contract/problem';
import type { RequestOf, Route } from '@tam/core/contract/route';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { AnswerOf } from './api';
import type { Fetched } from './cache';
import { useAccount } from './context';
import { affectsTopics, unsentSince, type Unsent } from './outbox-entries';
import { useStoreInView } from './use-store-in-view';

export interface Reading<Data> {
  /** The last answer, which stays while a newer one is fetched or cannot be. */
  data: Data | undefined;
  error: Problem | null;
  refetch(): void;
  /** This device's writes on the route's topics that `data` may not show yet, in order: replay them over it. */
  unsent: Unsent[];
}

export interface PagedReading<Item> extends Reading<Item[]> {
  /** Absent on the last page. */
  loadMore?: () => void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Shows the answer to the previous input until the new one comes, as for a search. */
  keepPrevious?: boolean;
}

/**
 * A screen that is out of view does not fetch, and catches up when it comes back.
 * Focus is asked for rather than kept as state, so that changing tabs redraws neither of them.
 */
function useSharedOptions(
  queryKey: QueryKey,
  { enabled = true, keepPrevious }: ReadOptions = {},
): { enabled: () => boolean; placeholderData?: typeof keepPreviousData } {
  const { cache } = useAccount();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => cache.catchUp(queryKey)),
    [navigation, cache, queryKey],
  );
  return {
    enabled: () => enabled && navigation.isFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useUnsentFor(route: Route, asOf = 0): Unsent[] {
  return useStoreInView(
    useAccount().entries.list,
    useShallow((entries) => unsentSince(entries, asOf).filter((write) => affectsTopics(write, route.topics))),
  );
}

/** Reads a route, and keeps its answer current. */
export function useRead<R extends Route>(
  route: R,
  input: RequestOf<R>,
  options?: ReadOptions,
): Reading<AnswerOf<R>> {
  const { cache } = useAccount();
  const query = cache.optionsFor(route, input);
  const { data, error, refetch } = useQuery({ ...query, ...useSharedOptions(query.queryKey, options) });
  return {
    data: data?.answer,
    error,
    refetch: () => void refetch(),
    unsent: useUnsentFor(route, data?.asOf),
  };
}

type ItemOf<R extends Route> = AnswerOf<R> extends Page<infer Item> ? Item : never;

/** Reads a paged list, as far as it has been asked for. */
export function usePages<R extends Route>(
  route: R,
  input: RequestOf<R>,
  options?: ReadOptions,
): PagedReading<ItemOf<R>> {
  const { cache } = useAccount();
  const queryKey = [route.name, input, 'pages'];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      cache.fetch(route, { ...input, cursor: pageParam }) as Promise<Fetched<Page<ItemOf<R>>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.answer.nextCursor,
    ...useSharedOptions(queryKey, options),
  });
  const { data, error, refetch, hasNextPage, fetchNextPage } = query;
  const nextPageNumber = (data?.pages.length ?? 0) + 1;
  const [requestedPageNumber, setRequestedPageNumber] = useState<number>();

  function loadMore(): void {
    setRequestedPageNumber(nextPageNumber);
    void fetchNextPage({ cancelRefetch: false });
  }

  // A concurrent refetch drops the request for the next page, and a list reports its end only once.
  const isRequestDropped =
    hasNextPage && requestedPageNumber === nextPageNumber && !error && !query.isFetching;
  useEffect(() => {
    if (isRequestDropped) void fetchNextPage({ cancelRefetch: false });
  }, [isRequestDropped, fetchNextPage]);

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.answer.items), [data]),
    error,
    refetch: () => void refetch(),
    unsent: useUnsentFor(route, data?.pages[0]?.asOf),
    loadMore: hasNextPage ? loadMore : undefined,
  };
}
