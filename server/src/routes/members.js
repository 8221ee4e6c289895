import { Router } from 'express';
import { getTokenHash } from '../secrets.js';
import { leaveShare, listMembers, removeMember, setDisplayName } from '../services/members.js';

export function createMemberRouter(context) {
  return Router()
    .get('/v1/members', async (request, response) => {
      response.json({ members: await listMembers(context, getTokenHash(request)) });
    })
    .delete('/v1/members/:memberId', async (request, response) => {
      await removeMember(context, getTokenHash(request), request.params.memberId);
      response.status(204).end();
    })
    .patch('/v1/membership', async (request, response) => {
      await setDisplayName(context, getTokenHash(request), request.body.displayName);
      response.status(204).end();
    })
    .delete('/v1/membership', async (request, response) => {
      await leaveShare(context, getTokenHash(request));
      response.status(204).end();
    });
}
