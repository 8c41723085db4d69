import type { ComponentType } from 'react';

/** With these, a photo comes to about 100 kB. */
export const PHOTO = { longestSide: 1024, quality: 0.7 };

export type CameraState =
  | 'starting'
  | 'denied'
  | 'unavailable'
  | {
      /** Gives an upright JPEG in base64, and leaves no copy on the device. */
      takePhoto(): Promise<string>;
    };

export interface ViewfinderProps {
  /** Must stay the same function from one render to the next. */
  onChange: (state: CameraState) => void;
}

/** The live front camera. There is no way to hand in an existing picture. */
export interface Camera {
  /** Asks for permission once, fills its parent, and holds the camera only while mounted in the foreground. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
