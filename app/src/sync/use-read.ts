import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@tam/core/contract/output';
import type { Problem } from '@tam/core/contract/problem';
import type { RequestOf, Route } from '@tam/core/contract/route';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AnswerOf } from './api';
import type { Fetched } from './cache';
import { useAccount } from './context';
import { unsentSince, type Unsent } from './outbox-entries';
import { routeOf } from './outbox-lane';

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

/** A screen that is out of view neither fetches nor redraws. It catches up when it comes back. */
function useSharedOptions({ enabled = true, keepPrevious }: ReadOptions = {}): {
  enabled: boolean;
  subscribed: boolean;
  placeholderData?: typeof keepPreviousData;
} {
  return {
    enabled,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useUnsentFor(route: Route, asOf = 0): Unsent[] {
  const bearsOnRoute = (write: Unsent): boolean =>
    routeOf(write).topics.some((topic) => route.topics.includes(topic));
  return useStore(
    useAccount().entries.list,
    useShallow((entries) => unsentSince(entries, asOf).filter(bearsOnRoute)),
  );
}

/** Reads a route, and keeps its answer current. */
export function useRead<R extends Route>(
  route: R,
  input: RequestOf<R>,
  options?: ReadOptions,
): Reading<AnswerOf<R>> {
  const { cache } = useAccount();
  const { data, error, refetch } = useQuery({
    ...cache.optionsFor(route, input),
    ...useSharedOptions(options),
  });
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
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [route.name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      cache.fetch(route, { ...input, cursor: pageParam }) as Promise<Fetched<Page<ItemOf<R>>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.answer.nextCursor,
    ...useSharedOptions(options),
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.answer.items), [data]),
    error,
    refetch: () => void refetch(),
    unsent: useUnsentFor(route, data?.pages[0]?.asOf),
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
