import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { isUnreachable } from '../sync/api';
import type { Reading } from '../sync/use-read';
import { Empty } from './empty';
import { space, useColors } from './theme';

export const Spinner = (): ReactNode => (
  <ActivityIndicator aria-label="Loading" color={useColors().muted} style={{ margin: space.xl }} />
);

export const NotAllowed = (): ReactNode => (
  <Empty icon={Lock} title="Not allowed" text="Ask your admin if you need to see this." />
);

interface Props<Data> {
  reading: Omit<Reading<Data>, 'unsent'>;
  children: (data: Data) => ReactNode;
}

/** Shows an answer as soon as there is one. Until then it shows a spinner, or what went wrong. */
export function Loaded<Data>({ reading: { data, error, refetch }, children }: Props<Data>): ReactNode {
  if (error?.status === 403) return <NotAllowed />;
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  const action = { label: 'Try again', kind: 'secondary', onPress: refetch } as const;
  if (isUnreachable(error))
    return <Empty icon={CloudOff} title="This needs the network" text={error.message} action={action} />;
  const text = error.status === 400 ? 'The link may be cut short or mistyped.' : error.message;
  const isFinal = error.status === 400 || error.status === 404;
  return (
    <Empty icon={CircleAlert} title="This can't be shown" text={text} action={isFinal ? undefined : action} />
  );
}
