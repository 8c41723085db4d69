import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../../src/ports/device';

export const phoneFiles: Files = {
  async handOver({ filename, type, bytes }) {
    const file = new File(Paths.cache, filename);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: type.split(';')[0], dialogTitle: filename });
  },
};
