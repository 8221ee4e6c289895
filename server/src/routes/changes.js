import { Router } from 'express';
import { getTokenHash } from '../secrets.js';
import { pullChanges, pushChanges } from '../services/changes.js';

export function createChangeRouter(context) {
  return Router()
    .get('/v1/changes', async (request, response) => {
      response.json(await pullChanges(context, getTokenHash(request), request.query.since));
    })
    .post('/v1/changes', async (request, response) => {
      response.json(await pushChanges(context, getTokenHash(request), request.body.changes));
    });
}
