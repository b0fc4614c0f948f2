import { mediaPassSchema } from '@story/core/schemas';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { holdsRecordings, requireOpenFolder } from './folderAccess.ts';
import { createPass, isValidPass, secondsLeft } from './passes.ts';
import { isMediaPath, MEDIA_FOLDER_PATTERN } from './storage.ts';

const folderParams = z.object({ folder: z.string().regex(MEDIA_FOLDER_PATTERN) });
const fileParams = z.object({
  expires: z.coerce.number(),
  signature: z.string(),
  folder: z.string(),
  fileName: z.string(),
});

export function addMediaPassRoutes(server: Server, services: Services): void {
  server.get(
    '/media-passes/:folder',
    { schema: { params: folderParams, response: { 200: mediaPassSchema } } },
    async ({ device, params: { folder } }) => {
      await requireOpenFolder(services, device, folder);
      const { expires, signature } = createPass(services.keys, folder, services.clock.now());
      return { folderAddress: `/media/${expires}/${signature}/${folder}` };
    },
  );
}

/** The pass in the address takes the place of a sign-in, so a player or a CDN can fetch a file. */
export function addMediaFileRoutes(server: Server, { clock, keys, media }: Services): void {
  server.get(
    '/media/:expires/:signature/:folder/:fileName',
    { schema: { params: fileParams } },
    async (request, reply) => {
      const { fileName, ...pass } = request.params;
      const now = clock.now();
      if (!isValidPass(keys, pass, now)) {
        throw new Refusal('media-pass-invalid', 'Ask for a new pass to this folder.');
      }

      const path = `${pass.folder}/${fileName}`;
      if (!isMediaPath(path)) throw new Refusal('not-found', 'That is not the name of a file.');
      const { statusCode: status, headers, stream } = await media.serve(path, request.raw);
      if (status === 404) throw new Refusal('not-found', 'There is no such file.');
      if (status >= 400) {
        reply.headers(pick(headers, ['Content-Range']));
        throw new Refusal('invalid-request', 'The file cannot meet that range or condition.', {
          status,
        });
      }

      const sharing = holdsRecordings(pass.folder) ? 'private' : 'public';
      // A cache that kept the file for longer would keep an expired pass working.
      reply.header('cache-control', `${sharing}, max-age=${secondsLeft(pass, now)}, immutable`);
      return reply.code(status).headers(headers).send(stream);
    },
  );
}
