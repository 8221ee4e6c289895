// Each function takes the app's services, and rejects with GoogleError.

/** Resolves with `sendRequest(accessToken)`. A 401 causes one token refresh and one more attempt. */
async function sendAuthorized(googleAuth, sendRequest) {
  try {
    return await sendRequest(await googleAuth.getAccessToken());
  } catch (error) {
    if (error.code !== 'unauthorized') throw error;
    return sendRequest(await googleAuth.refreshAccessToken());
  }
}

export function updateGoogleEvent({ googleAuth, calendarClient }, id, content) {
  return sendAuthorized(googleAuth, (token) => calendarClient.updateEvent(token, id, content));
}

/** Idempotent: if an earlier attempt created `id` and its response was lost, that event is updated. */
export async function createGoogleEvent(services, id, content) {
  const { googleAuth, calendarClient } = services;
  try {
    await sendAuthorized(googleAuth, (token) => calendarClient.insertEvent(token, id, content));
  } catch (error) {
    if (error.code !== 'duplicate') throw error;
    await updateGoogleEvent(services, id, content);
  }
}

/** Idempotent: an event that was already deleted, or never created, counts as deleted. */
export async function deleteGoogleEvent({ googleAuth, calendarClient }, id) {
  try {
    await sendAuthorized(googleAuth, (token) => calendarClient.deleteEvent(token, id));
  } catch (error) {
    if (error.code !== 'notFound') throw error;
  }
}
