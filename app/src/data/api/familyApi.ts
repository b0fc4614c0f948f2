import type { Catalog, Child, ChildrenReply, MediaPass, StoryContent, SyncReply, SyncRequest } from '@story/core';
import type { ApiRequest, Send } from './http.ts';

export interface TaggedCatalog extends Catalog {
  etag: string | null;
}

/** The routes that a signed-in family calls. */
export interface FamilyApi {
  addChild: (child: Child) => Promise<ChildrenReply>;
  updateChild: (child: Child) => Promise<ChildrenReply>;
  deleteChild: (childId: string) => Promise<ChildrenReply>;
  /** Null if the catalog still has this tag. */
  catalog: (etag: string | null) => Promise<TaggedCatalog | null>;
  story: (storyId: string) => Promise<StoryContent>;
  mediaPass: (folder: string) => Promise<MediaPass>;
  sync: (request: SyncRequest) => Promise<SyncReply>;
}

const NOT_MODIFIED = 304;

export function familyApi(send: Send): FamilyApi {
  async function call<Body>(
    method: ApiRequest['method'],
    path: string,
    body?: object,
  ): Promise<Body> {
    const reply = await send<Body>({ method, path, body });
    return reply.body;
  }

  return {
    addChild: (child) => call('POST', '/children', child),
    updateChild: ({ id, ...details }) => call('PUT', `/children/${id}`, details),
    deleteChild: (childId) => call('DELETE', `/children/${childId}`),
    story: (storyId) => call('GET', `/stories/${storyId}`),
    mediaPass: (folder) => call('GET', `/media-passes/${folder}`),
    sync: (request) => call('POST', '/sync', request),
    async catalog(etag) {
      const headers = etag ? { 'If-None-Match': etag } : undefined;
      const reply = await send<Catalog>({ method: 'GET', path: '/catalog', headers });
      if (reply.status === NOT_MODIFIED) return null;
      return { stories: reply.body.stories, etag: reply.headers.get('ETag') };
    },
  };
}
