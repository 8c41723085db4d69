import { useIsFocused } from '@react-navigation/native';
import type { ClockState } from '@tam/core/check-ins/clock';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { CameraState } from '../../ports/camera';
import { useMe, useServices } from '../../sync/context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/theme';
import { Refusals } from '../outbox/refusals';
import { FaceGuide } from './face-guide';
import { LateNotice, OverdueClockOutNotice, ReviewNotice } from './forewarnings';
import { Obstacle } from './obstacle';
import { PlaceLine } from './place-line';
import { usePosition } from './use-position';
import type { Shutter } from './use-shutter';
import { dayInWords, keptInWords } from './words';

interface Props {
  clock: ClockState;
  shutter: Shutter;
  /** Asks for the camera and the position afresh. */
  onRestart: () => void;
}

const FRAME = {
  flex: 1,
  minHeight: 180,
  justifyContent: 'center',
  borderRadius: RADIUS,
  overflow: 'hidden',
} as const;

const hasFailed = (state: unknown): state is 'denied' | 'unavailable' =>
  state === 'denied' || state === 'unavailable';

/** The position and the camera start together, and the shutter submits. */
export function Capture({ clock, shutter, onRestart }: Props): ReactNode {
  const { Viewfinder } = useServices().camera;
  const { company } = useMe();
  const { band, onBandMuted } = useColors();
  const focused = useIsFocused();
  const position = usePosition({ ask: true });
  const [camera, setCamera] = useState<CameraState>('starting');
  const ready = typeof camera === 'object' && typeof position === 'object';
  const blocked = hasFailed(camera) || hasFailed(position);

  const button = blocked ? (
    <Button large label="Try again" onPress={onRestart} />
  ) : (
    <Button
      large
      kind="primary"
      icon={CameraIcon}
      label={`Take photo and clock ${clock.next}`}
      disabled={!ready}
      busy={shutter.busy}
      onPress={() => ready && shutter.press(camera.takePhoto, position)}
    />
  );

  return (
    <Screen title={`Clock ${clock.next}`} subtitle={dayInWords(clock.day)} scroll={false} footer={button}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, gap: space.sm, padding: space.md }}
      >
        {shutter.failure ? <Notice tone="bad" text={shutter.failure} /> : null}
        <Refusals about={({ route }) => route === 'createCheckIn'} />
        {hasFailed(position) ? (
          <Obstacle need="location" why={position} />
        ) : (
          <PlaceLine position={position} />
        )}
        {hasFailed(camera) && <Obstacle need="camera" why={camera} />}
        <LateNotice clock={clock} />
        <OverdueClockOutNotice clock={clock} />
        {!blocked && typeof position === 'object' && <ReviewNotice position={position} shutter={shutter} />}
        {/* It stays mounted after a refusal, to notice a permission that is given in Settings. */}
        <View style={[FRAME, { backgroundColor: band }, hasFailed(camera) && { display: 'none' }]}>
          {camera === 'starting' && (
            <ActivityIndicator aria-label="Starting the camera" color={onBandMuted} />
          )}
          {focused && <Viewfinder onChange={setCamera} />}
          {typeof camera === 'object' && <FaceGuide />}
        </View>
        {shutter.isFirstOnDevice && (
          <Text variant="small" tone="muted">
            A check-in keeps the time, your position at that moment and this photo. Only your manager and the
            admins see the photos, which are kept {keptInWords(company)}.
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}
