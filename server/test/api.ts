import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type {
  AccountSettings,
  Catalog,
  Child,
  Entitlement,
  ErrorCode,
  Language,
  MediaPass,
  Purchase,
  PushRegistration,
  RecordingDetails,
  RecordingsReply,
  SettingsChange,
  SignInReply,
  StoryContent,
  SyncReply,
  Tokens,
  UploadedClip,
} from '@story/core';
import { errorReplySchema } from '@story/core/schemas';
import { sandboxToken } from '../../dev/sandboxPurchase.ts';
import type { Mailbox } from '../../test/support/mailbox.ts';
import { NEXT_MONTH } from './examples.ts';

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

interface CallOptions {
  body?: unknown;
  /** Sent as it is, in place of a JSON body. */
  raw?: RequestInit['body'];
  headers?: Record<string, string>;
}

type Call = <Body>(method: string, path: string, options?: CallOptions) => Promise<Reply<Body>>;

export interface Api {
  call: Call;
  requestCode(email: string, language?: Language): Promise<Reply>;
  /** Requests a code and reads it from the mail. */
  mailedCode(email: string): Promise<string>;
  signIn(email: string, code: string): Promise<Reply<SignInReply>>;
  refresh(refreshToken: string, accountId?: string): Promise<Reply<Tokens>>;
  signOut(refreshToken: string): Promise<Reply>;
  signedInPhone(email: string): Promise<Phone>;
  /** Its subscription lasts until `NEXT_MONTH`. */
  premiumPhone(email: string): Promise<Phone>;
}

export interface Phone extends SignInReply {
  call: Call;
  addChild(child: Child): Promise<Reply<{ children: Child[] }>>;
  editChild(child: Child): Promise<Reply<{ children: Child[] }>>;
  deleteChild(childId: string): Promise<Reply<{ children: Child[] }>>;
  catalog(headers?: Record<string, string>): Promise<Reply<Catalog>>;
  catalogAfter(etag: string): Promise<Reply<Catalog>>;
  story(storyId: string): Promise<Reply<StoryContent>>;
  mediaPass(folder: string): Promise<Reply<MediaPass>>;
  sync(records?: unknown[], cursor?: number): Promise<Reply<SyncReply>>;
  /** Syncs from that time zone. */
  moveTo(timeZone: string): Promise<Reply<SyncReply>>;
  changeSettings(change: SettingsChange): Promise<Reply<AccountSettings>>;
  consent(policyVersion: string): Promise<Reply<AccountSettings>>;
  registerPush(registration: PushRegistration): Promise<Reply>;
  deleteAccount(): Promise<Reply>;
  handOver(purchase: Purchase): Promise<Reply<Entitlement>>;
  entitlement(): Promise<Entitlement>;
  upload(clip: RequestInit['body']): Promise<Reply<UploadedClip>>;
  saveRecording(recording: RecordingDetails & { id: string }): Promise<Reply<RecordingsReply>>;
  deleteRecording(recordingId: string): Promise<Reply<RecordingsReply>>;
}

export function createApi(url: string, mailbox: Pick<Mailbox, 'lastCodeFor'>): Api {
  const call = createCall(url, {});
  const api: Api = {
    call,
    requestCode: (email, language = 'en') =>
      call('POST', '/auth/codes', { body: { email, language } }),
    signIn: (email, code) => call('POST', '/auth/sign-in', { body: { email, code } }),
    refresh: (refreshToken, accountId) =>
      call('POST', '/auth/refresh', { body: { refreshToken, accountId } }),
    signOut: (refreshToken) => call('POST', '/auth/sign-out', { body: { refreshToken } }),
    async mailedCode(email) {
      assert.equal((await api.requestCode(email)).status, 204);
      return mailbox.lastCodeFor(email);
    },
    async signedInPhone(email) {
      const reply = await api.signIn(email, await api.mailedCode(email));
      assert.equal(reply.status, 200);
      return createPhone(url, reply.body);
    },
    async premiumPhone(email) {
      const phone = await api.signedInPhone(email);
      const token = sandboxToken({
        id: randomUUID(),
        plan: 'monthly',
        expiresAt: NEXT_MONTH,
        willRenew: true,
      });
      assert.equal((await phone.handOver({ store: 'play', token })).body.premium, true);
      return phone;
    },
  };
  return api;
}

export function bearer(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

export async function readReply<Body>(response: Response): Promise<Reply<Body>> {
  const { status, headers } = response;
  const isJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, body: (await (isJson ? response.json() : response.text())) as Body };
}

export function assertRefused(reply: Reply, status: number, code: ErrorCode): void {
  const refusal = errorReplySchema.strict().safeParse(reply.body).data;
  assert.deepEqual({ status: reply.status, code: refusal?.code }, { status, code });
}

export function createPhone(url: string, signedIn: SignInReply): Phone {
  const call = createCall(url, bearer(signedIn.tokens.accessToken));
  const phone: Phone = {
    ...signedIn,
    call,
    addChild: (child) => call('POST', '/children', { body: child }),
    editChild: ({ id, ...details }) => call('PUT', `/children/${id}`, { body: details }),
    deleteChild: (childId) => call('DELETE', `/children/${childId}`),
    catalog: (headers) => call('GET', '/catalog', { headers }),
    catalogAfter: (etag) => call('GET', `/catalog?after=${encodeURIComponent(etag)}`),
    story: (storyId) => call('GET', `/stories/${storyId}`),
    mediaPass: (folder) => call('GET', `/media-passes/${folder}`),
    sync: (records = [], cursor = 0) => call('POST', '/sync', { body: { records, cursor } }),
    moveTo: (timeZone) => call('POST', '/sync', { body: { records: [], cursor: 0, timeZone } }),
    changeSettings: (body) => call('PATCH', '/account/settings', { body }),
    consent: (policyVersion) => call('PUT', '/account/consent', { body: { policyVersion } }),
    registerPush: (body) => call('PUT', '/push-token', { body }),
    deleteAccount: () => call('DELETE', '/account'),
    handOver: (body) => call('POST', '/purchases', { body }),
    entitlement: async () => (await phone.sync()).body.entitlement,
    upload: (raw) =>
      call('POST', '/recording-clips', { raw, headers: { 'content-type': 'audio/mp4' } }),
    saveRecording: ({ id, ...body }) => call('PUT', `/recordings/${id}`, { body }),
    deleteRecording: (recordingId) => call('DELETE', `/recordings/${recordingId}`),
  };
  return phone;
}

function createCall(url: string, usualHeaders: Record<string, string>): Call {
  return async (method, path, { body, raw, headers } = {}) => {
    const allHeaders = new Headers({ ...usualHeaders, ...headers });
    if (body !== undefined) allHeaders.set('content-type', 'application/json');
    return readReply(
      await fetch(url + path, {
        method,
        headers: allHeaders,
        body: raw ?? JSON.stringify(body),
        duplex: 'half',
      }),
    );
  };
}
