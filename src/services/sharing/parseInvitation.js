import { isICloudInvitationUrl } from './icloud/invitationLinks';
import { parseInvitationCode } from './invitationCode';

const URL_PATTERN = /https:\/\/[!-~]+/gi;

/**
 * Finds the invitation in a typed code, a link or a whole pasted message. Returns
 * `{ providerName, invitation }`, or null.
 */
export function parseInvitation(text) {
  const url = text.match(URL_PATTERN)?.find(isICloudInvitationUrl);
  if (url) return { providerName: 'icloud', invitation: { url } };
  const code = parseInvitationCode(text);
  return code && { providerName: 'server', invitation: { code } };
}
