import type { Files } from '../../src/ports/device';

const DOWNLOAD_START_MS = 60_000;

export const browserFiles: Files = {
  handOver({ filename, type, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: filename }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    return Promise.resolve();
  },
};
