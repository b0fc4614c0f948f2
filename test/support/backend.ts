import type { Story } from '@story/core';
import { MEDIA_FOLDER } from '@story/dev/server/api.ts';
import { saveStories } from '@story/server/catalog/publishing.ts';
import { getStory } from '@story/server/catalog/queries.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './server.ts';

export interface Backend extends TestServer {
  story: (id: string) => Promise<Story>;
  publish: (story: Story) => Promise<void>;
}

/** Half past ten on a Monday morning in Kolkata. */
const START = '2027-03-15T05:00:00Z';

/** The real API with the real library. Media is named by its hash, so all tests share one folder. */
export async function startBackend(
  options: Pick<TestServerOptions, 'prepare'> = {},
): Promise<Backend> {
  const template = process.env.LIBRARY_TEMPLATE;
  return withStories(await startTestServer({ ...options, template, mediaFolder: MEDIA_FOLDER }));
}

export function withStories(server: TestServer): Backend {
  server.clock.set(START);
  return {
    ...server,
    story: (id) => getStory(server.db, id),
    publish: (story) => saveStories(server.db, [story]),
  };
}
