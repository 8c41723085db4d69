import type { ReactNode } from 'react';
import type { Reading } from '../sync/use-read';
import { Loaded } from './loaded';
import { Screen } from './screen';

interface Props<Data> {
  title: string;
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}

/** For a screen about one thing. Until that has loaded, and once it is removed, a plain one stands in its place. */
export function LoadedScreen<Data>({ title, reading, children }: Props<Data>): ReactNode {
  if (reading.data && reading.error?.status !== 404) return children(reading.data);
  return (
    <Screen title={title}>
      <Loaded reading={{ ...reading, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
