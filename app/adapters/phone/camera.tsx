import type { Camera } from '../../src/ports/camera';

export const phoneCamera: Camera = { Viewfinder: () => null };
