import apn from '@parse/node-apn';
import { SECOND_MS, type Clock } from '../clock.ts';
import type { AppleKey } from '../outside/appleKey.ts';
import { ServiceRefusal } from '../outside/callService.ts';
import { DELIVER_WITHIN_SECONDS, type PushSender } from './sender.ts';

const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

interface ApnsOptions {
  bundleId: string;
  teamId: string;
  key: AppleKey;
  server: { address: string; port?: number; ca?: string[] };
}

export function apnsSender(
  { bundleId, teamId, key, server }: ApnsOptions,
  clock: Clock,
): PushSender {
  const provider = new apn.Provider({ ...server, token: { teamId, keyId: key.id, key: key.pem } });
  return {
    async send(token, { title, body, collapseId, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId,
        expiry: Math.floor(clock.now().getTime() / SECOND_MS) + DELIVER_WITHIN_SECONDS,
        alert: { title, body },
        // On iOS, expo-notifications hands the app only what is under this key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? '';
      if (DEAD_TOKEN_REASONS.includes(reason)) return 'dead';
      throw failure.error ?? new ServiceRefusal(Number(failure.status), reason);
    },

    close: () => provider.shutdown(),
  };
}
