import { once } from 'node:events';
import { systemClock } from './clock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrate } from './database/migrate.ts';
import { smtpMailer } from './mail/mailer.ts';
import { folderMediaStorage } from './media/storage.ts';
import { buildServer } from './server.ts';
import { readSettings, SettingsError, type Settings } from './settings.ts';

async function serveUntilStopped(settings: Settings): Promise<void> {
  const db = connectDatabase(settings.DATABASE_URL);
  const server = buildServer({
    db,
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: folderMediaStorage(settings.MEDIA_FOLDER),
    secret: settings.SECRET,
    logger: true,
  });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  try {
    await migrate(db);
    await server.listen({ host: settings.HOST, port: settings.PORT });
    await stopSignal;
  } finally {
    // In this order, because the requests in hand still need the database.
    await server.close();
    await db.destroy();
  }
}

try {
  await serveUntilStopped(readSettings(process.env));
} catch (error) {
  console.error('The server cannot run.', error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
