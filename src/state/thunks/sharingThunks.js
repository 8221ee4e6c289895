export const stopSharing = () => async () => {};

export const eraseSharingCredentials = () => async () => {};
