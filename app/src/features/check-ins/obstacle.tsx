import type { ReactNode } from 'react';
import { useServices } from '../../sync/context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const WORDS = {
  camera: {
    setting: 'Camera',
    denied: { title: 'Allow the camera', text: 'A check-in needs a live photo, to show that it was you.' },
    unavailable: {
      title: 'The camera did not start',
      text: 'Close any other app that uses it, then try again. Your manager can also enter your times.',
    },
  },
  location: {
    setting: 'Location',
    denied: {
      title: 'Allow location',
      text: 'A check-in needs your position, to show that you are at work.',
    },
    unavailable: {
      title: 'Your position cannot be found',
      text: 'Check that location is switched on, and step outside or near a window. Your manager can also enter your times.',
    },
  },
};

/** Explains what blocks a check-in. A page cannot open a browser's settings, so there it lists the steps. */
export function Obstacle({
  need,
  why,
}: {
  need: keyof typeof WORDS;
  why: 'denied' | 'unavailable';
}): ReactNode {
  const { openSettings } = useServices().device;
  const way = openSettings ? (
    <Button kind="primary" label="Open settings" onPress={openSettings} />
  ) : (
    <>
      <Text>1. Open the site settings, from the icon beside the address.</Text>
      <Text>2. Set {WORDS[need].setting} to Allow.</Text>
      <Text>3. Come back and try again.</Text>
    </>
  );
  return (
    <Notice tone="bad" {...WORDS[need][why]}>
      {why === 'denied' && way}
    </Notice>
  );
}
