import { recordingsFolderOf } from '@story/core';
import type { Phone } from '../api.ts';
import { clipFile } from '../clips.ts';
import { aChild, aReading, aRecording } from '../examples.ts';

export interface ValidCalls {
  /** For each parameter in an address, a value that names something of the family's. */
  parameters: Record<string, string>;
  bodies: Record<string, object>;
}

/** Gives the family something of everything, and says how to call each route about it. */
export async function furnish(phone: Phone): Promise<ValidCalls> {
  const child = aChild({ bedtime: { start: '19:30', windDown: true } });
  const reading = aReading(child);
  const clip = (await phone.upload(clipFile('phone.m4a'))).body;
  const recording = aRecording([clip]);
  await phone.addChild(child);
  await phone.sync([reading]);
  await phone.saveRecording(recording);

  const email = 'stranger@example.com';
  const parameters = {
    childId: child.id,
    recordingId: recording.id,
    storyId: recording.storyId,
    folder: recordingsFolderOf(phone.account.id),
    fileName: clip.handle,
    expires: '9999999999',
    signature: 'guess',
    store: 'app-store',
  };
  const bodies = {
    'POST /auth/codes': { email, language: 'en' },
    'POST /auth/sign-in': { email, code: '123456', linkTicket: '' },
    'POST /auth/provider-sign-in': {
      provider: 'apple',
      identityToken: 'a.b.c',
      authorizationCode: 'a',
    },
    'POST /auth/refresh': { refreshToken: 'guess', accountId: phone.account.id },
    'POST /auth/sign-out': { refreshToken: 'guess' },
    'POST /delete-account': { email, code: '123456' },
    'POST /store-notifications/:store': { signedPayload: 'a.b.c' },
    'POST /children': child,
    'PUT /children/:childId': child,
    'POST /sync': { cursor: 0, records: [reading], timeZone: 'Asia/Kolkata' },
    'POST /purchases': { store: 'play', token: 'guess' },
    'PUT /recordings/:recordingId': recording,
    'PATCH /account/settings': { announcements: true },
    'PUT /account/consent': { policyVersion: '1' },
    'PUT /push-token': { platform: 'ios', token: 'a1', language: 'en' },
  };
  return { parameters, bodies };
}
