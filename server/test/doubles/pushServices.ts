import { generateKeyPairSync } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { after } from 'node:test';
import { memoize } from 'es-toolkit';
import fastify from 'fastify';
import { jwtVerify } from 'jose';
import { bearerTokenIn } from '../../src/auth/requireSignIn.ts';
import type { Clock } from '../../src/clock.ts';
import { apnsSender } from '../../src/push/apns.ts';
import { fcmSender } from '../../src/push/fcm.ts';
import type { PushMessage, PushSender } from '../../src/push/sender.ts';
import { APP_ID } from '../examples.ts';
import { createLoopbackCertificate, pemOf } from './certificates.ts';
import { startGoogleAccount } from './googleAccount.ts';
import { serveDouble } from './loopback.ts';

type Answer = 'delivered' | 'dead' | 'malformed' | 'busy';
type Receive = (token: string, message: PushMessage) => Answer;
type Alert = Pick<PushMessage, 'title' | 'body'>;

interface ApnsRequest {
  Params: { token: string };
  Body: { aps: { alert: Alert }; body: PushMessage['data'] };
}

interface FcmMessage {
  token: string;
  notification: Alert;
  data: PushMessage['data'];
  android: { notification: { tag: string } };
}

const FCM_UNREGISTERED = { status: 'NOT_FOUND', details: [{ errorCode: 'UNREGISTERED' }] };
const FCM_MALFORMED = {
  status: 'INVALID_ARGUMENT',
  message: 'The registration token is not a valid FCM registration token',
};

/** APNs and FCM on loopback, and the real clients pointed at them. */
export async function startPushServices(clock: Clock) {
  const attempts: { token: string; message: PushMessage; answer: Answer }[] = [];
  const answers = new Map<string, Answer>();
  const receive: Receive = (token, message) => {
    const answer = answers.get(token) ?? 'delivered';
    attempts.push({ token, message, answer });
    return answer;
  };
  return {
    clients: { ios: await startApns(receive, clock), android: await startFcm(receive, clock) },
    answers,
    attempts,
    delivered: () => attempts.filter(({ answer }) => answer === 'delivered'),
  };
}

async function startApns(receive: Receive, clock: Clock): Promise<PushSender> {
  const https = await createLoopbackCertificate();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const verify = memoize((token: string) => jwtVerify(token, publicKey, { issuer: 'TEAM' }));

  const apns = fastify({ http2: true, https });
  apns.post<ApnsRequest>('/3/device/:token', async ({ headers, params, raw }, reply) => {
    await verify(bearerTokenIn(headers.authorization) ?? '');
    if (headers['apns-topic'] !== APP_ID) return reply.code(400).send({ reason: 'BadTopic' });
    if (headers['apns-push-type'] !== 'alert')
      return reply.code(400).send({ reason: 'InvalidPushType' });
    const { aps, body: data } = (await json(raw)) as ApnsRequest['Body'];
    const collapseId = String(headers['apns-collapse-id']);
    const answer = receive(params.token, { ...aps.alert, collapseId, data });
    if (answer === 'dead') return reply.code(410).send({ reason: 'Unregistered' });
    if (answer === 'malformed') return reply.code(400).send({ reason: 'BadDeviceToken' });
    if (answer === 'busy') return reply.code(503).send({ reason: 'ServiceUnavailable' });
    return reply.send();
  });
  const { hostname, port } = new URL(await apns.listen({ host: '127.0.0.1', port: 0 }));

  const server = { address: hostname, port: Number(port), ca: [https.cert] };
  const key = { id: 'KEY', pem: pemOf(privateKey) };
  const client = apnsSender({ bundleId: APP_ID, teamId: 'TEAM', key, server }, clock);
  after(async () => {
    await client.close?.();
    await apns.close();
  });
  return client;
}

async function startFcm(receive: Receive, clock: Clock): Promise<PushSender> {
  const scope = 'https://www.googleapis.com/auth/firebase.messaging';
  const { account, requireToken } = await startGoogleAccount(scope, clock);
  const url = await serveDouble((server) => {
    requireToken(server);
    server.post<{ Body: { message: FcmMessage } }>(
      '/v1/projects/stories/messages::send',
      ({ body }, reply) => {
        const { token, notification, data, android } = body.message;
        const answer = receive(token, {
          ...notification,
          collapseId: android.notification.tag,
          data,
        });
        if (answer === 'dead') return reply.code(404).send({ error: FCM_UNREGISTERED });
        if (answer === 'malformed') return reply.code(400).send({ error: FCM_MALFORMED });
        if (answer === 'busy') return reply.code(503).send({ error: { status: 'UNAVAILABLE' } });
        return { name: 'projects/stories/messages/1' };
      },
    );
  });
  return fcmSender(account, url, clock);
}
