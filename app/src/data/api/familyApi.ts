import type {
  AccountSettings,
  Catalog,
  Child,
  ChildrenReply,
  Entitlement,
  FamilyExport,
  Film,
  Language,
  MediaPass,
  PictureWord,
  Purchase,
  PushRegistration,
  RecordingDetails,
  RecordingsReply,
  SettingsChange,
  StoryContent,
  StoryFiles,
  SyncReply,
  SyncRequest,
  UploadedClip,
} from '@story/core';
import type { ApiRequest, Send } from './http.ts';

export interface TaggedCatalog extends Pick<Catalog, 'stories'> {
  etag: string | null;
}

/** Where a parent's clips go. Uploading the same file again gives the same handle. */
export interface MediaStore {
  upload: (fileUri: string) => Promise<UploadedClip>;
}

/** The routes that a signed-in family calls. */
export interface FamilyApi extends MediaStore {
  sync: (request: SyncRequest) => Promise<SyncReply>;
  addChild: (child: Child) => Promise<ChildrenReply>;
  updateChild: (child: Child) => Promise<ChildrenReply>;
  deleteChild: (childId: string) => Promise<ChildrenReply>;

  /** Null if the catalog still has this tag. */
  catalog: (etag: string | null) => Promise<(Catalog & TaggedCatalog) | null>;
  story: (storyId: string) => Promise<StoryContent>;
  film: (storyId: string) => Promise<Film>;
  storyFiles: (storyId: string, languages: Language[]) => Promise<StoryFiles>;
  storyWords: (storyId: string) => Promise<{ words: PictureWord[] }>;
  mediaPass: (folder: string) => Promise<MediaPass>;

  handOverPurchase: (purchase: Purchase) => Promise<Entitlement>;
  saveRecording: (id: string, details: RecordingDetails) => Promise<RecordingsReply>;
  deleteRecording: (id: string) => Promise<RecordingsReply>;

  changeSettings: (change: SettingsChange) => Promise<AccountSettings>;
  giveConsent: (policyVersion: string) => Promise<AccountSettings>;
  registerForPush: (registration: PushRegistration) => Promise<unknown>;
  exportData: () => Promise<FamilyExport>;
  deleteAccount: () => Promise<unknown>;
}

const NOT_MODIFIED = 304;

export function familyApi(send: Send): FamilyApi {
  async function call<Body>(
    method: ApiRequest['method'],
    path: string,
    body?: object,
  ): Promise<Body> {
    return (await send<Body>({ method, path, body })).body;
  }

  async function catalog(etag: string | null): Promise<(Catalog & TaggedCatalog) | null> {
    const headers = etag ? { 'If-None-Match': etag } : undefined;
    const path = `/catalog?after=${encodeURIComponent(etag ?? '')}`;
    const reply = await send<Catalog>({ method: 'GET', path, headers });
    return reply.status === NOT_MODIFIED ? null : { ...reply.body, etag: reply.etag };
  }

  async function upload(file: string): Promise<UploadedClip> {
    return (await send<UploadedClip>({ method: 'POST', path: '/recording-clips', file })).body;
  }

  return {
    sync: (request) => call('POST', '/sync', request),
    addChild: (child) => call('POST', '/children', child),
    updateChild: ({ id, ...details }) => call('PUT', `/children/${id}`, details),
    deleteChild: (childId) => call('DELETE', `/children/${childId}`),

    catalog,
    story: (storyId) => call('GET', `/stories/${storyId}`),
    film: (storyId) => call('GET', `/stories/${storyId}/film`),
    storyFiles: (storyId, languages) =>
      call('GET', `/stories/${storyId}/files?languages=${languages.join()}`),
    storyWords: (storyId) => call('GET', `/stories/${storyId}/words`),
    mediaPass: (folder) => call('GET', `/media-passes/${folder}`),

    handOverPurchase: (purchase) => call('POST', '/purchases', purchase),
    upload,
    saveRecording: (id, details) => call('PUT', `/recordings/${id}`, details),
    deleteRecording: (id) => call('DELETE', `/recordings/${id}`),

    changeSettings: (change) => call('PATCH', '/account/settings', change),
    giveConsent: (policyVersion) => call('PUT', '/account/consent', { policyVersion }),
    registerForPush: (registration) => call('PUT', '/push-token', registration),
    exportData: () => call('GET', '/account/export'),
    deleteAccount: () => call('DELETE', '/account'),
  };
}
