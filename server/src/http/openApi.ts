import swagger from '@fastify/swagger';
import { errorReplySchema, filmSchema } from '@story/core/schemas';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Server } from './httpServer.ts';

// A piece holds pieces, and the document can refer only to a schema that has a name.
const pieceSchema = filmSchema.shape.pages.element.shape.layers.element.shape.pieces.element;
z.globalRegistry.add(pieceSchema, { id: 'Piece' });

/** Describes the routes that are added after it, from their schemas. */
export function addOpenApi(server: Server): void {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bilingual Kids Story', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const response = Object.assign({ default: errorReplySchema }, route.schema.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  server.register((scope, _options, done) => {
    scope.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
    done();
  });
}
