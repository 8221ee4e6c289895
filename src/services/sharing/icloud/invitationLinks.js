const INVITATION_URL_PATTERN = /^https:\/\/(www\.)?icloud\.com(\.cn)?\/share\/\S+$/i;

export function isICloudInvitationUrl(url) {
  return INVITATION_URL_PATTERN.test(url);
}

/** Returns `addInvitationListener`. A link tapped while no listener exists goes to the next one. */
export function createInvitationSubscriber(nativeModule) {
  const listeners = new Set();
  let undeliveredUrl = null;

  async function deliverInvitation() {
    const { url } = await nativeModule.takeInvitation();
    undeliveredUrl = url ?? undeliveredUrl;
    if (!undeliveredUrl || listeners.size === 0) return;
    const invitation = { url: undeliveredUrl };
    undeliveredUrl = null;
    listeners.forEach((listener) => listener(invitation));
  }

  return (listener) => {
    listeners.add(listener);
    const subscription = nativeModule.addListener('onInvitation', deliverInvitation);
    // The link that launched the app arrived before any subscription.
    deliverInvitation();
    return () => {
      listeners.delete(listener);
      subscription.remove();
    };
  };
}
