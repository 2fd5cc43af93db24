import closeWithGrace from 'close-with-grace';

import { type AppOptions, buildApp } from './app';
import { openDatabase } from './database/open';
import { createDirectoryStore } from './media/directoryStore';
import { createS3Store } from './media/s3Store';
import { readSettings, type Settings } from './settings';
import { sweep } from './sweep';

const SWEEP_EVERY_MS = 60 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 30_000;

type EntryOptions = (settings: Settings) => Pick<AppOptions, 'verifyKakaoToken' | 'onRequest'>;

async function start(settings: Settings, entryOptions: EntryOptions) {
  const media =
    'S3_ENDPOINT' in settings
      ? createS3Store(settings)
      : createDirectoryStore(settings.MEDIA_DIRECTORY);
  await media.check();
  const db = await openDatabase(settings.DATABASE_URL);
  const app = await buildApp({ settings, db, media, ...entryOptions(settings) });

  const sweepNow = () =>
    sweep(db, media, app.log).catch((error) => app.log.error(error, 'Sweep failed'));
  const sweeper = setInterval(sweepNow, SWEEP_EVERY_MS);
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) app.log.error(err);
    clearInterval(sweeper);
    await app.close();
    await db.destroy();
  });

  await app.listen({ host: settings.HOST, port: settings.PORT });
  await sweepNow();
}

/** Runs until the process is told to stop. If it cannot start, it says why and exits. */
export function serve(environment: NodeJS.Dict<string>, entryOptions: EntryOptions): void {
  Promise.resolve()
    .then(() => start(readSettings(environment), entryOptions))
    .catch((error: NodeJS.ErrnoException) => {
      console.error(`The server cannot start. ${error.message || error.code}`);
      process.exit(1);
    });
}
