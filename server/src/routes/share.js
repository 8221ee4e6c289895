import { Router } from 'express';
import { getTokenHash } from '../secrets.js';
import { createShare, stopShare } from '../services/shares.js';

export function createShareRouter(context) {
  return Router()
    .post('/v1/share', context.rateLimiters.creations, async (request, response) => {
      response.json(await createShare(context, getTokenHash(request), request.body.displayName));
    })
    .delete('/v1/share', async (request, response) => {
      await stopShare(context, getTokenHash(request));
      response.status(204).end();
    });
}
