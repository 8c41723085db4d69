import { useNavigation } from '@react-navigation/native';
import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckInType } from '@tam/core/check-ins/entities';
import { useState } from 'react';
import type { Services } from '../../ports';
import type { Position } from '../../ports/location';
import { useAccount, useServices } from '../../sync/context';
import { useDraft } from '../../sync/use-draft';
import { toast } from '../../ui/toast';
import { useSingleFlight } from '../../ui/use-single-flight';
import { messageOf } from '../../ui/use-write';
import { TITLES } from './words';

export interface Shutter {
  press(takePhoto: () => Promise<string>, position: Position): void;
  /** From the press until the server answers, or turns out to be out of reach. */
  busy: boolean;
  failure: string | undefined;
  made: { id: string; position: Position } | undefined;
  note: string | undefined;
  setNote(note: string): void;
  isFirstOnDevice: boolean;
}

/** A random name for this installation. It outlives signing out, so that a shared phone can be noticed. */
function deviceIdOf({ storage, device }: Services): string {
  const id = storage.values.getString('device-id') ?? device.newId();
  storage.values.set('device-id', id);
  return id;
}

/** Takes the photo, puts the check-in in the outbox and waits for what becomes of it. */
export function useShutter(type: CheckInType): Shutter {
  const services = useServices();
  const { device } = services;
  const { outbox } = useAccount();
  const navigation = useNavigation();
  const [note, setNote] = useDraft<string>('check-in-note');
  const [hasCheckedIn, setHasCheckedIn] = useDraft<boolean>('has-checked-in');
  const [made, setMade] = useState<Shutter['made']>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const runSingleFlight = useSingleFlight();

  async function send(photo: string, position: Position): Promise<void> {
    const id = device.newId();
    const input = { id, type, ...position, deviceId: deviceIdOf(services), client: device.kind, note, photo };
    setMade({ id, position });
    const key = await outbox.upload(checkInRoutes.createCheckIn, input, TITLES[type], 'photo');
    device.buzz?.();
    setHasCheckedIn(true);
    setNote(undefined);

    const outcome = await outbox.outcome(key);
    if (outcome.state !== 'refused') return;
    const { problem } = outcome;
    if (!navigation.isFocused())
      return toast(`${TITLES[type]} was not saved. ${problem.message}`, { durationMs: 8000 });
    // After a 5xx response the check-in may be valid, so the outbox keeps its time and photo for a retry.
    if (problem.status >= 500) return;
    outbox.discard(key);
    setNote(note);
    throw problem;
  }

  const press: Shutter['press'] = (takePhoto, position) =>
    runSingleFlight(() => {
      setBusy(true);
      setFailure(undefined);
      return takePhoto()
        .then((photo) => send(photo, position))
        .catch((error: unknown) => setFailure(messageOf(error)))
        .finally(() => setBusy(false));
    });

  return { press, busy, failure, made, note, setNote, isFirstOnDevice: !hasCheckedIn };
}
