import { addAccountRoutes } from './account/routes.ts';
import { requireSignIn } from './auth/requireSignIn.ts';
import { addAuthRoutes } from './auth/routes.ts';
import { addPurchaseRoutes, addStoreNotificationRoutes } from './billing/routes.ts';
import { addCatalogRoutes } from './catalog/routes.ts';
import { addFamilyRoutes } from './family/routes.ts';
import { addHealthRoutes } from './health/routes.ts';
import { createHttpServer, type LoggerOption, type Server } from './http/httpServer.ts';
import { deriveKeys } from './keys.ts';
import { addMediaFileRoutes, addMediaPassRoutes } from './media/routes.ts';
import { addProgressRoutes } from './progress/routes.ts';
import { addRecordingRoutes } from './recordings/routes.ts';
import type { Services } from './services.ts';

interface ServerOptions extends Omit<Services, 'keys'> {
  secret: string;
  logger: LoggerOption;
}

/** The caller listens and closes. Closing the server leaves the database open. */
export function buildServer({ secret, logger, ...given }: ServerOptions): Server {
  const services: Services = { ...given, keys: deriveKeys(secret) };
  const server = createHttpServer(logger);

  server.register((open: Server, _options, done) => {
    addHealthRoutes(open, services);
    addAuthRoutes(open, services);
    addMediaFileRoutes(open, services);
    addStoreNotificationRoutes(open, services);
    done();
  });

  server.register((signedIn: Server, _options, done) => {
    requireSignIn(signedIn, services);
    addAccountRoutes(signedIn, services);
    addFamilyRoutes(signedIn, services);
    addCatalogRoutes(signedIn, services);
    addMediaPassRoutes(signedIn, services);
    addProgressRoutes(signedIn, services);
    addPurchaseRoutes(signedIn, services);
    addRecordingRoutes(signedIn, services);
    done();
  });

  return server;
}
