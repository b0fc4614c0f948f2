import { once } from 'node:events';
import type { Runner } from 'graphile-worker';
import { systemClock as clock } from './clock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrate } from './database/migrate.ts';
import { startJobs } from './jobs/jobs.ts';
import { deriveKeys } from './keys.ts';
import { smtpMailer } from './mail/mailer.ts';
import { liveServices } from './outside/liveServices.ts';
import { buildServer } from './server.ts';
import type { Services } from './services.ts';
import { openMediaStorage } from './settings/mediaSettings.ts';
import { readSettings, SettingsError, type Settings } from './settings/settings.ts';

async function serveUntilStopped(settings: Settings): Promise<void> {
  const services: Services = {
    db: connectDatabase(settings.DATABASE_URL),
    clock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: openMediaStorage(settings.media),
    keys: deriveKeys(settings.SECRET),
    ...liveServices(settings, clock),
  };
  const server = buildServer(services, {
    logger: true,
    trustedProxies: settings.TRUSTED_PROXIES,
    signInCallsPerHour: settings.SIGN_IN_CALLS_PER_HOUR,
  });
  for (const [service, group] of Object.entries(settings)) {
    if (group === null) server.log.warn({ service }, 'This service has no settings and is off.');
  }

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  let jobs: Runner | undefined;
  try {
    await migrate(services.db);
    jobs = await startJobs(services, settings.DATABASE_URL, server.log);
    await server.listen({ host: settings.HOST, port: settings.PORT });
    await Promise.race([stopSignal, jobs.promise]);
  } finally {
    // In this order, because the requests and jobs in hand still need the services.
    await server.close();
    await jobs?.stop();
    for (const sender of Object.values(services.push)) await sender.close?.();
    await services.db.destroy();
  }
}

try {
  await serveUntilStopped(readSettings(process.env));
} catch (error) {
  console.error('The server cannot run.', error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
