import { bodyLimit } from 'hono/body-limit';
import type { Dependencies } from './dependencies.js';
import { ApiError, createErrorHandler } from './http/errors.js';
import { createRequestLogMiddleware } from './http/middleware.js';
import { createRouter } from './http/router.js';
import { MAX_BODY_MEGABYTES } from './limits.js';
import { createExpandRoutes } from './routes/expand.js';
import { createAccountRoutes } from './routes/account.js';
import { createAuthRoutes } from './routes/auth.js';
import { createGeocodingRoutes } from './routes/geocoding.js';
import { createDrivingRoutes } from './routes/route.js';
import { createEventRoutes } from './routes/events.js';
import { createHealthRoutes } from './routes/health.js';
import { createPlaceRoutes } from './routes/places.js';
import { createPartnerRoutes } from './routes/partner.js';
import { createSyncRoutes } from './routes/sync.js';

function rejectLargeBody(): never {
  throw new ApiError(413, 'body_too_large', `The request body exceeds ${MAX_BODY_MEGABYTES} MB`);
}

export function createApp(dependencies: Dependencies) {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound((context) =>
    context.json({ error: { code: 'not_found', message: 'No such route' } }, 404),
  );
  app.use(createRequestLogMiddleware(dependencies.logger));
  app.on(
    ['POST', 'PUT', 'PATCH'],
    '*',
    bodyLimit({ maxSize: MAX_BODY_MEGABYTES * 1024 * 1024, onError: rejectLargeBody }),
  );

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createGeocodingRoutes(dependencies));
  app.route('/', createPlaceRoutes(dependencies));
  app.route('/', createExpandRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createSyncRoutes(dependencies));
  app.route('/', createPartnerRoutes(dependencies));
  app.route('/', createDrivingRoutes(dependencies));
  app.route('/', createEventRoutes(dependencies));

  return app;
}
