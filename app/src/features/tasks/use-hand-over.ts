import type { RequestOf, Route } from '@tam/core/contract/route';
import { useAccount } from '../../sync/context';
import { toast } from '../../ui/toast';
import { useSavedHere } from '../../ui/use-write';

type HandOver = <R extends Route>(
  route: R,
  input: RequestOf<R>,
  label: string,
  whenSent: string | null,
) => void;

/** For a write whose result may lie out of view: queues it without waiting, then says what became of it. */
export function useHandOver(): HandOver {
  const { outbox } = useAccount();
  const savedHere = useSavedHere();
  return (route, input, label, whenSent) => {
    const key = outbox.add(route, input, label);
    if (!whenSent) return;
    void outbox.outcome(key).then((outcome) => {
      if (outcome.state === 'refused') toast(outcome.problem.message);
      else toast(outcome.state === 'sent' ? whenSent : `Not sent yet. ${savedHere}.`);
    });
  };
}
