import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { createRateLimiters } from './middleware/rateLimiters.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createChangeRouter } from './routes/changes.js';
import { createHealthRouter } from './routes/health.js';
import { createInvitationRouter } from './routes/invitations.js';
import { createMemberRouter } from './routes/members.js';
import { createShareRouter } from './routes/share.js';

const MAX_BODY_BYTES = 1024 * 1024;
const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// Every response is JSON, so the policy forbids all content and the headers that only affect HTML
// documents are omitted.
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp({ config, pool, logger }) {
  const rateLimiters = createRateLimiters({ config, pool });
  const context = { config, pool, rateLimiters };
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger), helmet(HELMET_OPTIONS), disableCaching);
  if (config.NODE_ENV === 'development') {
    app.use(cors({ origin: LOCALHOST_ORIGIN, exposedHeaders: ['Retry-After'] }));
  }
  app.use(rateLimiters.requests, express.json({ limit: MAX_BODY_BYTES }));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: fileURLToPath(new URL('../openapi.yaml', import.meta.url)),
      // The default mode accepts dates such as 2027-02-31.
      ajvFormats: { mode: 'full' },
      fileUploader: false,
      // Each route checks the bearer token through getTokenHash.
      validateSecurity: false,
      validateResponses: config.NODE_ENV !== 'production',
    }),
  );
  app.use(
    createChangeRouter(context),
    createMemberRouter(context),
    createInvitationRouter(context),
    createShareRouter(context),
    createHealthRouter(context),
  );
  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
