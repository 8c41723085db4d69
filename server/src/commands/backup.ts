import { join } from 'node:path';
import { backUp } from '../platform/backups';
import { systemClock } from '../platform/clock';
import { runEntry } from '../platform/entry';
import { readStorageSettings } from '../platform/settings';

runEntry(async () => {
  const folder = process.argv[2] ?? join('backups', systemClock.now().slice(0, 19).replaceAll(':', '-'));
  await backUp(readStorageSettings(process.env), folder);
  console.log(`The database and the photos are backed up in ${folder}`);
});
