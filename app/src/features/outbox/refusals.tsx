import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../sync/context';
import type { Unsent } from '../../sync/outbox-entries';
import { useStoreInView } from '../../sync/use-store-in-view';
import { Refusal } from './refusal';

export function useRefused(about: (write: Unsent) => boolean): Unsent[] {
  return useStoreInView(
    useAccount().entries.list,
    useShallow((entries) =>
      (entries as Unsent[]).filter((write) => write.state === 'refused' && about(write)),
    ),
  );
}

/** Keeps refused writes in view on the screen where they were made, until they are retried or discarded. */
export const Refusals = ({ about }: { about: (write: Unsent) => boolean }): ReactNode =>
  useRefused(about).map((write) => <Refusal key={write.key} write={write} />);
