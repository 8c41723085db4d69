import type { FileContent } from '../ports/device';

/** For an image that was fetched with the token, which the image's own request could not carry. */
export const dataUri = ({ type, bytes }: FileContent): string =>
  `data:${type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
