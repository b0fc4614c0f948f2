import { mapValues } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { z } from 'zod';
import { forgetExpired } from '../auth/forgetExpired.ts';
import { recheckRenewals } from '../billing/subscriptions.ts';
import { describeError } from '../http/logging.ts';
import { revokeGrants } from '../providers/revocations.ts';
import { planAnnouncements, sendAnnouncements } from '../push/announcements.ts';
import { removeAbandonedClips } from '../recordings/clips.ts';
import type { Services } from '../services.ts';

// Six tries span four minutes. What still fails then is found again by the next scheduled run.
const MAX_TRIES = 6;
const JOBS_AT_ONCE = 2;

const CRONTAB = `
  */5 * * * * plan-announcements ?max=${MAX_TRIES}
  */5 * * * * revoke-grants ?max=${MAX_TRIES}
  */30 * * * * recheck-renewals ?max=${MAX_TRIES}
  10 * * * * forget-expired ?max=${MAX_TRIES}
  20 3 * * * remove-abandoned-clips ?max=${MAX_TRIES}
`;

const batchSchema = z.object({ deviceIds: z.array(z.string()) });

/** However many processes do this, each scheduled job is queued once. */
export function startJobs(
  services: Services,
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const tasks: Record<string, Task> = {
    'plan-announcements': (_payload, { addJob }) =>
      planAnnouncements(services, (deviceIds) =>
        addJob('send-announcements', { deviceIds }, { maxAttempts: MAX_TRIES }),
      ),
    'send-announcements': (payload) =>
      sendAnnouncements(services, batchSchema.parse(payload).deviceIds),
    'revoke-grants': () => revokeGrants(services),
    'recheck-renewals': () => recheckRenewals(services),
    'forget-expired': () => forgetExpired(services),
    'remove-abandoned-clips': () => removeAbandonedClips(services),
  };
  return run({
    connectionString: databaseUrl,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: mapValues(tasks, (task) => withPrivateErrors(task, log)),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
  });
}

/** The queue would log and store an error's message, which can quote a family's data. */
function withPrivateErrors(task: Task, log: FastifyBaseLogger): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      log.error({ job: helpers.job.task_identifier, error: describeError(error) }, 'A job failed.');
      throw new Error('See the log.', { cause: error });
    }
  };
}
