import type { Point } from '@tam/core/check-ins/distance';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import type { Location } from '../../ports/location';
import { useServices } from '../../sync/context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAction } from '../../ui/use-write';

type Reading = Awaited<ReturnType<Location['read']>>;

/** A desk computer guesses its position from its network, often kilometres off. */
const TRUSTED_WITHIN_M = 50;

function warningAbout(reading: Reading): string | null {
  if (reading === 'denied')
    return 'Location is turned off for this app. Allow it in the settings, or paste the coordinates.';
  if (reading === 'unavailable')
    return 'Your position could not be found. Try near a window, or paste the coordinates.';
  const offM = Math.round(reading.accuracyM ?? 0);
  return offM > TRUSTED_WITHIN_M ? `This position may be ${offM} m off. Check it before you save.` : null;
}

export function LocateButton({ onFound }: { onFound: (point: Point) => void }): ReactNode {
  const { location, device } = useServices();
  const [reading, setReading] = useState<Reading>();
  const locate = useAction(async () => {
    const position = await location.read();
    setReading(position);
    if (typeof position === 'object') onFound(position);
  });
  const warning = reading && warningAbout(reading);
  return (
    <>
      <Button icon={LocateFixed} label="Use my location" {...locate} />
      {warning ? (
        <Notice tone="warn" text={warning}>
          {reading === 'denied' && device.openSettings && (
            <Button label="Open settings" onPress={device.openSettings} />
          )}
        </Notice>
      ) : null}
    </>
  );
}
