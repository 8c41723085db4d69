import type { RequestOf, Route } from '@tam/core/contract/route';
import { useEffect } from 'react';
import { isUnreachable, type AnswerOf } from '../../sync/api';
import { useAccount, useServices } from '../../sync/context';
import { useRead, type Reading } from '../../sync/use-read';

/** Like `useRead`, but shows no older answer while the server cannot be reached: pay may rest on these figures. */
export function useOnlineRead<R extends Route>(route: R, input: RequestOf<R>): Reading<AnswerOf<R>> {
  const { device } = useServices();
  const { cache } = useAccount();
  const reading = useRead(route, input);
  // The device's word is only a hint, so it is put to the test.
  useEffect(
    () => device.onNetworkChange((online) => online || cache.refresh(route.topics)),
    [device, cache, route],
  );
  return isUnreachable(reading.error) ? { ...reading, data: undefined } : reading;
}
