import type { ServerAddress } from '@tam/app/src/ports/auth';
import { Dialog } from '@tam/app/src/ui/dialog';
import { Tap } from '@tam/app/src/ui/tap';
import { Text } from '@tam/app/src/ui/text';
import { space, useColors } from '@tam/app/src/ui/theme';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckInControls } from './check-in-controls';
import { ClockControls } from './clock-controls';

/** A tab at the top of every screen, which opens the controls of the stand-ins. */
export function DevPanel({
  server,
  zone,
}: {
  server: ServerAddress;
  zone: () => Promise<string>;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const place = {
    position: 'absolute',
    top: useSafeAreaInsets().top,
    alignSelf: 'center',
    minHeight: 20,
    paddingHorizontal: space.sm,
  } as const;
  return (
    <>
      <Tap
        label="Dev panel"
        onPress={() => setOpen(true)}
        style={[place, { backgroundColor: useColors().fill }]}
      >
        <Text variant="label" tone="onFill">
          Dev
        </Text>
      </Tap>
      {open && (
        <Dialog title="Dev panel" onClose={() => setOpen(false)}>
          <CheckInControls />
          <ClockControls url={server.get() ?? ''} zone={zone} />
        </Dialog>
      )}
    </>
  );
}
