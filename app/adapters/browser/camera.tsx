import type { Camera } from '../../src/ports/camera';

export const browserCamera: Camera = { Viewfinder: () => null };
