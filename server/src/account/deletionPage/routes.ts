import accepts from '@fastify/accepts';
import formbody from '@fastify/formbody';
import { LANGUAGES, tidyCode, type Language } from '@story/core';
import { codeRequestSchema, languageSchema } from '@story/core/schemas';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { redeemCode, sendCode } from '../../auth/codes.ts';
import type { Server } from '../../http/httpServer.ts';
import { noteRefusal } from '../../http/refusal.ts';
import type { Services } from '../../services.ts';
import { deleteAccount } from '../deletion.ts';
import { findAccountId } from '../queries.ts';
import { askForCode, askForEmail, page, sayDone, type Step } from './html.ts';
import type { Wording } from './wordings.ts';

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

const formSchema = z.object({
  email: codeRequestSchema.shape.email,
  code: z.string().overwrite(tidyCode).optional(),
});

/** The page where a parent deletes the account without the app, which Play requires. */
export function addDeletionPage(server: Server, services: Services): void {
  server.register(accepts);
  server.register(formbody);

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { status } = noteRefusal(error, request);
    const form = formSchema.safeParse(request.body).data;
    const step = form?.code === undefined ? askForEmail : askForCode(form.email);
    return show(reply.code(status), step, status === 400 ? 'wrongInput' : 'tryLater');
  });

  server.get('/delete-account', { schema: { hide: true } }, (_request, reply) =>
    show(reply, askForEmail),
  );

  server.post(
    '/delete-account',
    { schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const { email, code } = request.body;
      if (code === undefined) {
        await sendCode(services, { email, language: languageOf(request) });
        return show(reply, askForCode(email));
      }
      await redeemCode(services, { email, code });
      const accountId = await findAccountId(services.db, { email });
      if (accountId) await deleteAccount(services, accountId);
      return show(reply, sayDone);
    },
  );
}

function show(reply: FastifyReply, step: Step, problem?: keyof Wording): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_POLICY)
    .send(page(languageOf(reply.request), step, problem));
}

function languageOf(request: FastifyRequest): Language {
  return languageSchema.catch('en').parse(request.languages([...LANGUAGES]));
}
