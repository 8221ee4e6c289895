import { Router } from 'express';
import { getTokenHash } from '../secrets.js';
import { acceptInvitation, createInvitation } from '../services/invitations.js';

export function createInvitationRouter(context) {
  const { creations, codeGuesses } = context.rateLimiters;
  return Router()
    .post('/v1/invitations', creations, async (request, response) => {
      response.status(201).json(await createInvitation(context, getTokenHash(request)));
    })
    .post('/v1/invitations/accept', codeGuesses, async (request, response) => {
      response.json(await acceptInvitation(context, getTokenHash(request), request.body));
    });
}
