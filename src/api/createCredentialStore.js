const SECRET_KEY = 'pitcart.v1.session';

/** Holds `{ user, accessToken, refreshToken }` in the device's secure store. */
export function createCredentialStore(secrets) {
  let credentials = null;

  return {
    get: () => credentials,

    async load() {
      credentials = JSON.parse(await secrets.getSecret(SECRET_KEY));
      return credentials;
    },

    /** A rotated refresh token is stored before its first use, which invalidates its parent. */
    async save({ user, accessToken, refreshToken }) {
      credentials = { user, accessToken, refreshToken };
      await secrets.setSecret(SECRET_KEY, JSON.stringify(credentials));
    },

    async clear() {
      credentials = null;
      await secrets.deleteSecret(SECRET_KEY);
    },
  };
}
