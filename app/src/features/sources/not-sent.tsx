import type { Route } from '@tam/core/contract/route';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { isPending, type Unsent } from '../../sync/outbox-entries';
import { Notice } from '../../ui/notice';

/** Names the writes on these routes that wait on this device, which the screen does not show yet. */
export function NotSent({ unsent, routes }: { unsent: Unsent[]; routes: Record<string, Route> }): ReactNode {
  const labels = unsent
    .filter((write) => isPending(write) && write.route in routes)
    .map(({ label }) => label);
  return labels.length > 0 && <Notice icon={CloudOff} title="Not sent yet" text={labels.join('\n')} />;
}
