import {
  idSchema,
  recordingDetailsSchema,
  recordingsReplySchema,
  uploadedClipSchema,
} from '@story/core/schemas';
import { z } from 'zod';
import { requirePremium } from '../billing/entitlement.ts';
import { addScope, type Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { uploadClip } from './clips.ts';
import { checkClipSize } from './receiveClip.ts';
import { removeRecording, saveRecording } from './recordings.ts';

const params = z.object({ recordingId: idSchema });
const response = { 200: recordingsReplySchema };

export function addRecordingRoutes(server: Server, services: Services): void {
  addScope(server, (uploads) => {
    addUploadRoute(uploads, services);
  });

  server.put(
    '/recordings/:recordingId',
    { schema: { params, body: recordingDetailsSchema, response } },
    async ({ accountId, params: { recordingId }, body }) => {
      await requirePremium(services, accountId);
      return { recordings: await saveRecording(services, accountId, { ...body, id: recordingId }) };
    },
  );

  server.delete(
    '/recordings/:recordingId',
    { schema: { params, response } },
    async ({ accountId, params: { recordingId } }) => ({
      recordings: await removeRecording(services, accountId, recordingId),
    }),
  );
}

function addUploadRoute(server: Server, services: Services): void {
  // Leaves a body of any type unread, for the route to stream.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _body, done) => {
    done(null);
  });

  server.post(
    '/recording-clips',
    {
      schema: {
        description: "The body is the clip's bytes.",
        response: { 200: uploadedClipSchema },
      },
    },
    async ({ accountId, headers, raw: upload }) => {
      await requirePremium(services, accountId);
      checkClipSize(Number(headers['content-length'] ?? 0));
      try {
        return await uploadClip(services, accountId, upload);
      } catch (error) {
        if (upload.readableAborted) throw new Refusal('invalid-request', 'The upload was cut off.');
        // Many clients read no reply until all that they send has been taken.
        upload.resume();
        throw error;
      }
    },
  );
}
