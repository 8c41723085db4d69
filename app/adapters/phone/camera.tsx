import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  useCameraPermission,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import { PHOTO, type Camera, type ViewfinderProps } from '../../src/ports/camera';
import { useForeground } from '../../src/ui/use-foreground';
import { askInTurn } from './ask-in-turn';

/** The camera treats its resolution as a wish, and may only note which way is up. This settles both. */
async function toSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const full = await context.renderAsync();
  const scale = Math.min(1, PHOTO.longestSide / Math.max(full.width, full.height));
  const small = await context.resize({ width: Math.round(full.width * scale) }).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO.quality, base64: true });
  for (const native of [context, full, small]) native.release();
  new File(saved.uri).delete();
  if (!saved.base64) throw new Error('The photo could not be encoded.');
  return saved.base64;
}

async function takePhoto(output: CameraPhotoOutput): Promise<string> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
  const uri = `file://${filePath}`;
  return toSmallJpeg(uri).finally(() => new File(uri).delete());
}

function FrontCamera({ onChange }: ViewfinderProps): ReactNode {
  const output = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg' });
  const ready = (): void => onChange({ takePhoto: () => takePhoto(output) });
  const unavailable = (): void => onChange('unavailable');
  useEffect(() => {
    onChange('starting');
    return () => onChange('starting');
  }, [onChange]);

  return (
    <CameraView
      isActive
      device="front"
      outputs={[output]}
      // By the sensor, a phone that is held flat would take its photo sideways.
      orientationSource="interface"
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onStarted={ready}
      onError={unavailable}
      onInterruptionStarted={unavailable}
      onInterruptionEnded={ready}
    />
  );
}

function AskForPermission({ onChange, ask }: ViewfinderProps & { ask: () => Promise<boolean> }): ReactNode {
  useEffect(() => {
    askInTurn(ask).then(
      (granted) => granted || onChange('denied'),
      () => onChange('denied'),
    );
  }, [ask, onChange]);
  return null;
}

function Viewfinder({ onChange }: ViewfinderProps): ReactNode {
  // The library reads the permission again whenever the app comes back, as it does from Settings.
  const { hasPermission, requestPermission } = useCameraPermission();
  const inForeground = useForeground();
  if (!hasPermission) return <AskForPermission ask={requestPermission} onChange={onChange} />;
  return inForeground && <FrontCamera onChange={onChange} />;
}

export const phoneCamera: Camera = { Viewfinder };
