import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { systemClock } from './platform/clock';
import { runEntry } from './platform/entry';
import { listen } from './platform/http/listen';
import { smtpMailer } from './platform/mail';
import { diskPhotos } from './platform/photos';
import { expoPush } from './platform/push';
import { readSettings } from './platform/settings';

runEntry(async () => {
  const settings = readSettings(process.env);
  const { http } = await createServer({
    settings,
    clock: systemClock,
    photos: diskPhotos(settings.DATA_DIR),
    mail: smtpMailer(settings),
    push: expoPush(settings),
    webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  });
  await listen(http, settings);
});
