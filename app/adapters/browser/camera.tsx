import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { PHOTO, type Camera, type ViewfinderProps } from '../../src/ports/camera';
import { useForeground } from '../../src/ui/use-foreground';

const LIKE_A_MIRROR: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

function frameOf(video: HTMLVideoElement): string {
  const scale = Math.min(1, PHOTO.longestSide / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  const [, base64] = canvas.toDataURL('image/jpeg', PHOTO.quality).split(',');
  if (!base64) throw new Error('The camera gave no picture.');
  return base64;
}

/** Async, so that it also rejects on plain HTTP, where `mediaDevices` is missing. */
const openFrontCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: { ideal: PHOTO.longestSide } } });

function FrontCamera({ onChange }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let released = false;
    const opening = openFrontCamera().catch((error: Error) => {
      if (!released) onChange(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    void opening.then((stream) => {
      if (!stream || released || !video.current) return;
      video.current.srcObject = stream;
      for (const track of stream.getTracks()) track.onended = () => onChange('unavailable');
    });
    return () => {
      released = true;
      onChange('starting');
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [onChange]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={LIKE_A_MIRROR}
      onPlaying={({ currentTarget }) =>
        onChange({ takePhoto: () => Promise.resolve(currentTarget).then(frameOf) })
      }
    />
  );
}

function Viewfinder(props: ViewfinderProps): ReactNode {
  return useForeground() && <FrontCamera {...props} />;
}

export const browserCamera: Camera = { Viewfinder };
