import { Chip, Chips } from '@tam/app/src/ui/chip';
import { Field } from '@tam/app/src/ui/fields/field';
import { SERVER_TIME_HEADER } from '@tam/core/contract/action-time';
import { addMinutes, DAY_MIN, type Instant } from '@tam/core/time/instants';
import { momentInWords } from '@tam/core/time/words';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

const STEPS = {
  '−1 day': -DAY_MIN,
  '−1 h': -60,
  '+15 min': 15,
  '+1 h': 60,
  '+1 day': DAY_MIN,
  'Real time': null,
};

async function serverNow(url: string): Promise<Instant> {
  return (await fetch(`${url}/health`)).headers.get(SERVER_TIME_HEADER) ?? '';
}

/** Moves the dev server's clock. The app follows it, as it follows any server's. */
export function ClockControls({ url, zone }: { url: string; zone: () => Promise<string> }): ReactNode {
  const [shown, setShown] = useState('…');
  const show = useCallback(
    async () => setShown(momentInWords(await serverNow(url), await zone())),
    [url, zone],
  );
  useEffect(() => void show(), [show]);

  async function move(minutes: number | null): Promise<void> {
    const now = minutes === null ? null : addMinutes(await serverNow(url), minutes);
    await fetch(`${url}/dev/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ now }),
    });
    await show();
  }

  return (
    <Field label={`Clock: ${shown}`} hint="A moved clock stands still until you choose real time.">
      <Chips>
        {Object.entries(STEPS).map(([label, minutes]) => (
          <Chip key={label} label={label} onPress={() => void move(minutes)} />
        ))}
      </Chips>
    </Field>
  );
}
