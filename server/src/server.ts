import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { addDeletionPage } from './account/deletionPage/routes.ts';
import { addAccountRoutes } from './account/routes.ts';
import { limitByClient } from './auth/clientLimit.ts';
import { requireSignIn } from './auth/requireSignIn.ts';
import { addDeviceRoutes, addSignInRoutes } from './auth/routes.ts';
import { addPurchaseRoutes, addStoreNotificationRoutes } from './billing/routes.ts';
import { addCatalogRoutes } from './catalog/routes.ts';
import { addFamilyRoutes } from './family/routes.ts';
import { addHealthRoutes } from './health/routes.ts';
import { addScope, createHttpServer, type HttpOptions, type Server } from './http/httpServer.ts';
import { addOpenApi } from './http/openApi.ts';
import { addMediaFileRoutes, addMediaPassRoutes } from './media/routes.ts';
import { addProgressRoutes } from './progress/routes.ts';
import { addPushRoutes } from './push/routes.ts';
import { addRecordingRoutes } from './recordings/routes.ts';
import type { Services } from './services.ts';

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  // In bytes. A shorter reply arrives in one flight of packets either way.
  threshold: 8192,
  globalDecompression: false,
};

export interface ServerOptions extends HttpOptions {
  /** For each client address. */
  signInCallsPerHour: number;
}

/** The caller listens and closes. Closing the server leaves the database open. */
export function buildServer(services: Services, options: ServerOptions): Server {
  const server = createHttpServer(options);
  addOpenApi(server);

  addScope(server, (open) => {
    addHealthRoutes(open, services);
    addDeviceRoutes(open, services);
    addMediaFileRoutes(open, services);
    addStoreNotificationRoutes(open, services);
  });

  addScope(server, (limited) => {
    limitByClient(limited, services, options.signInCallsPerHour);
    addSignInRoutes(limited, services);
    addScope(limited, (page) => {
      addDeletionPage(page, services);
    });
  });

  server.register(async (signedIn: Server) => {
    await signedIn.register(compress, COMPRESSION);
    requireSignIn(signedIn, services);
    addAccountRoutes(signedIn, services);
    addFamilyRoutes(signedIn, services);
    addCatalogRoutes(signedIn, services);
    addMediaPassRoutes(signedIn, services);
    addProgressRoutes(signedIn, services);
    addPurchaseRoutes(signedIn, services);
    addRecordingRoutes(signedIn, services);
    addPushRoutes(signedIn, services);
  });

  return server;
}
