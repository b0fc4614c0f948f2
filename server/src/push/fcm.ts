import type { Clock } from '../clock.ts';
import { ServiceRefusal } from '../outside/callService.ts';
import { googleApi, type ServiceAccount } from '../outside/googleApi.ts';
import { DELIVER_WITHIN_SECONDS, type PushSender } from './sender.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const CHANNEL_ID = 'new-stories';
// The status alone would not do: an unknown project is a 404 too, and a faulty message a 400.
const DEAD_TOKEN = /"UNREGISTERED"|not a valid FCM registration token/;

export function fcmSender(account: ServiceAccount, apiUrl: string, clock: Clock): PushSender {
  const api = googleApi(account, SCOPE, clock);
  return {
    async send(token, { title, body, collapseId, data }) {
      const android = {
        ttl: `${DELIVER_WITHIN_SECONDS}s`,
        // The key merges messages that are still waiting, and the tag those already shown.
        collapse_key: collapseId,
        notification: { tag: collapseId, channel_id: CHANNEL_ID },
      };
      try {
        const message = { token, notification: { title, body }, data, android };
        await api.post(`${apiUrl}/v1/projects/${account.project_id}/messages:send`, { message });
        return 'sent';
      } catch (error) {
        if (error instanceof ServiceRefusal && DEAD_TOKEN.test(error.body)) return 'dead';
        throw error;
      }
    },
  };
}
