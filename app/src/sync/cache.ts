import { contract, type Contract } from '@tam/core/contract';
import type { Topic } from '@tam/core/contract/live';
import type { Problem } from '@tam/core/contract/problem';
import type { RequestOf, Route } from '@tam/core/contract/route';
import { QueryCache, QueryClient, QueryObserver, type Query, type QueryKey } from '@tanstack/react-query';
import { isPassing, type AnswerOf, type Api } from './api';
import { affectsTopics, type Entries } from './outbox-entries';
import type { Shelf } from './shelf';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Problem;
  }
}

/** An answer, with the number of writes that had been confirmed when it was asked for. */
export interface Fetched<Answer = unknown> {
  answer: Answer;
  asOf: number;
}

export interface Cache {
  /** Its keys start with the route's name. */
  queries: QueryClient;
  fetch<R extends Route>(route: R, input: RequestOf<R>): Promise<Fetched<AnswerOf<R>>>;
  optionsFor<R extends Route>(
    route: R,
    input: RequestOf<R>,
  ): { queryKey: QueryKey; queryFn: () => Promise<Fetched<AnswerOf<R>>> };
  /** Marks answers as outdated, and fetches those that are on screen again. */
  refresh(topics: readonly Topic[] | 'all'): void;
  /** Fetches an answer that has come back into view, if it is outdated. */
  catchUp(queryKey: QueryKey): void;
  /** Keeps what is needed offline current, whichever screen is open. Gives the function that stops it. */
  keepCurrent(): () => void;
  /** Takes in the stored answers: at the start, and when another tab has fetched newer ones. */
  restore(): void;
}

/** These hold all that is needed offline, so their answers outlive the app. */
const KEPT: Route[] = Object.values<Route>(contract).filter(
  ({ method, path }) => method === 'GET' && ['/me', '/today'].includes(path),
);
const FRESH_MS = 60_000;
const RETRY_MS = 10_000;
const UNUSED_MS = 30 * 60_000;
const REFRESH_GAP_MS = 150;
/** The kept answers reach only so many days ahead, and no hint tells of time passing. */
const RENEW_MS = 60 * 60_000;
/** A screen that stays out of view keeps its old answer for as long as the app runs. */
const MOST_CONFIRMED = 200;

const topicsOf = ({ queryKey }: Query): readonly Topic[] => contract[queryKey[0] as keyof Contract].topics;

const retryOr =
  (otherwise: number | false) =>
  ({ state }: Pick<Query, 'state'>): number | false =>
    state.error && isPassing(state.error) ? RETRY_MS : otherwise;

function asOfQuery({ state }: Query): number {
  const data = state.data as Fetched | { pages: Fetched[] } | undefined;
  return (data && 'pages' in data ? data.pages[0] : data)?.asOf ?? Infinity;
}

export function createCache(api: Api, entries: Entries, kept: Shelf<Fetched>): Cache {
  const queries = new QueryClient({
    queryCache: new QueryCache({
      onSuccess(data, { queryKey: [name] }) {
        if (KEPT.some((route) => route.name === name)) kept.set(String(name), data as Fetched);
        forgetShownWrites();
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_MS,
        gcTime: UNUSED_MS,
        refetchInterval: retryOr(false),
      },
    },
  });
  for (const { name } of KEPT)
    queries.setQueryDefaults([name], { gcTime: Infinity, refetchInterval: retryOr(RENEW_MS) });

  /** A confirmed write stays in the outbox until every answer that it bears on was fetched after it. */
  function forgetShownWrites(): void {
    const cached = queries.getQueryCache().getAll();
    const tooOld = entries.confirmations() - MOST_CONFIRMED;
    for (const entry of entries.list.getState()) {
      const { confirmation } = entry;
      if (confirmation === undefined) continue;
      const needsReplay = (query: Query): boolean =>
        asOfQuery(query) < confirmation && affectsTopics(entry, topicsOf(query));
      if (confirmation <= tooOld || !cached.some(needsReplay)) entries.remove(entry.key);
    }
  }

  let outdated = new Set<Topic | 'all'>();
  let refreshing = false;

  /** One round at a time, so that a stream of hints neither floods the server nor starves a slow connection. */
  async function refreshInRounds(): Promise<void> {
    refreshing = true;
    while (outdated.size > 0) {
      const topics = outdated;
      outdated = new Set();
      const predicate = (query: Query): boolean =>
        topicsOf(query).some((topic) => topics.has('all') || topics.has(topic));
      // A request that is already under way may have been answered before the change.
      await queries.cancelQueries({ predicate });
      await queries.invalidateQueries({ predicate });
      await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP_MS));
    }
    refreshing = false;
  }

  const fetch: Cache['fetch'] = async (route, input) => {
    const asOf = entries.confirmations();
    return { asOf, answer: await api(route, input) };
  };
  const optionsFor: Cache['optionsFor'] = (route, input) => ({
    queryKey: [route.name, input],
    queryFn: () => fetch(route, input),
  });

  return {
    queries,
    fetch,
    optionsFor,
    keepCurrent() {
      const stops = KEPT.map((route) =>
        new QueryObserver(queries, optionsFor(route, {})).subscribe(() => undefined),
      );
      return () => stops.forEach((stop) => stop());
    },
    refresh(topics) {
      for (const topic of topics === 'all' ? [topics] : topics) outdated.add(topic);
      if (!refreshing) void refreshInRounds();
    },
    catchUp: (queryKey) =>
      void queries.refetchQueries(
        { queryKey, exact: true, predicate: (query) => query.isStaleByTime(FRESH_MS) },
        { cancelRefetch: false },
      ),
    restore() {
      for (const { name, output } of KEPT) {
        const stored = kept.get(name);
        const isNewer = stored && stored.asOf > (queries.getQueryData<Fetched>([name, {}])?.asOf ?? -1);
        // An answer stored by an earlier release may lack what this one needs.
        if (isNewer && output?.safeParse(stored.answer).success)
          queries.setQueryData([name, {}], stored, { updatedAt: 1 });
      }
    },
  };
}
