import { restore } from '../platform/backups';
import { runEntry } from '../platform/entry';
import { readStorageSettings, SetupError } from '../platform/settings';

runEntry(async () => {
  const folder = process.argv[2];
  if (!folder) throw new SetupError("Name the backup's folder: npm run restore -- <folder>");
  await restore(readStorageSettings(process.env), folder);
  console.log(`The database and the photos are restored from ${folder}`);
});
