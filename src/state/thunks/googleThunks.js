export const eraseGoogleCredentials = () => async () => {};
