import { getConnInfo } from '@hono/node-server/conninfo';
import { cors } from 'hono/cors';
import { ipRestriction } from 'hono/ip-restriction';
import { Hono, type Env } from 'hono';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import type { PrintingMailer } from './mailer.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_ADDRESSES = ['127.0.0.0/8', '::1'];

/** Wraps the production app with CORS for the browser preview and with the `/dev` routes. */
export function createDevApp(
  dependencies: Dependencies,
  mailer: PrintingMailer,
  isPlaceDataLoaded: () => boolean,
) {
  const productionApp = createApp(dependencies);
  const app = new Hono<Env>();
  app.use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
      exposeHeaders: ['Retry-After'],
      maxAge: 600,
    }),
  );

  // A phone needs HOST=0.0.0.0, and the rest of that network must not be able to read codes.
  app.use('/dev/*', ipRestriction(getConnInfo, { allowList: LOOPBACK_ADDRESSES }));
  app.get('/dev/sign-in-code', (context) => {
    const code = mailer.getLatestCode(context.req.query('email') ?? '');
    if (code) return context.json({ code });
    return context.json(
      { error: { code: 'not_found', message: 'No code was sent to email' } },
      404,
    );
  });
  app.get('/dev/ready', (context) => {
    const isReady = isPlaceDataLoaded();
    return context.json({ isReady }, isReady ? 200 : 503);
  });

  app.all('*', (context) => productionApp.fetch(context.req.raw, context.env));
  return app;
}
