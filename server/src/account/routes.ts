import {
  accountSettingsSchema,
  consentRequestSchema,
  familyExportSchema,
  settingsChangeSchema,
} from '@story/core/schemas';
import { NO_CONTENT, type Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { deleteAccount } from './deletion.ts';
import { exportFamily } from './export.ts';
import { changeSettings, recordConsent } from './settings.ts';

export function addAccountRoutes(server: Server, services: Services): void {
  server.patch(
    '/account/settings',
    { schema: { body: settingsChangeSchema, response: { 200: accountSettingsSchema } } },
    ({ accountId, body }) => changeSettings(services, accountId, body),
  );

  server.put(
    '/account/consent',
    { schema: { body: consentRequestSchema, response: { 200: accountSettingsSchema } } },
    ({ accountId, body }) => recordConsent(services, accountId, body),
  );

  server.get(
    '/account/export',
    { schema: { response: { 200: familyExportSchema } } },
    ({ accountId }) => exportFamily(services, accountId),
  );

  server.delete('/account', { schema: { response: NO_CONTENT } }, async ({ accountId }, reply) => {
    await deleteAccount(services, accountId);
    return reply.code(204).send();
  });
}
