import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { ServerConfig } from './config.js';
import { createDatabase, type Database } from './db/client.js';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './limits.js';
import { createLogger } from './logger.js';
import { createSmtpMailer, type Mailer } from './services/auth/mailer.js';
import { createRateLimiters, type RateLimiters } from './services/rateLimiters.js';
import { fetchLinkResponse, type LinkTransport } from './services/links/linkTransport.js';
import type { SocketServer } from './services/realtime/events.js';
import { loadValhallaActor, type RoutingActorLoader } from './services/routing/valhallaActors.js';

export interface Dependencies {
  config: ServerConfig;
  logger: Logger;
  db: Database;
  mailer: Mailer;
  rateLimiters: RateLimiters;
  loadRoutingActor: RoutingActorLoader;
  linkTransport: LinkTransport;
  sockets: SocketServer;
}

/** Replacements that the development entry point and tests pass in. */
export interface DependencyOverrides {
  logger?: Logger;
  mailer?: Mailer;
  loadRoutingActor?: RoutingActorLoader;
  linkTransport?: LinkTransport;
  rateLimits?: Partial<RateLimits>;
}

/** Opens no connection and reads no file: every dependency does so on first use. */
export function createDependencies(
  config: ServerConfig,
  overrides: DependencyOverrides = {},
): Dependencies {
  const logger = overrides.logger ?? createLogger(config.LOG_LEVEL);
  const db = createDatabase(config.DATABASE_URL, logger);
  const rateLimits = { ...DEFAULT_RATE_LIMITS, ...overrides.rateLimits };
  return {
    config,
    logger,
    db,
    loadRoutingActor: overrides.loadRoutingActor ?? loadValhallaActor,
    linkTransport: overrides.linkTransport ?? fetchLinkResponse,
    mailer: overrides.mailer ?? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    rateLimiters: createRateLimiters(db, rateLimits, config.AUTH_SECRET),
    sockets: new Server({ serveClient: false }),
  };
}
