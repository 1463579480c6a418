import { accountFetched, accountFetchFailed, garageAdded } from '../store/accountSlice.js';
import { userUpdated } from '../store/sessionSlice.js';
import { coalesceRuns, suppressError } from './concurrency.js';

/** The actions that need a connection. Each rejects with an ApiError. */
export function createAccount({ store, api, events, credentialStore, sessions }) {
  /** Garages that the user is giving up, whose loss needs no notice. */
  const departingGarageIds = new Set();
  /** Incremented when this device changes the garage list, which outdates a fetch in flight. */
  let garageListVersion = 0;

  const getUserId = () => store.getState().session.user?.id;

  events.on('accessLost', ({ garageId, name }) => {
    garageListVersion += 1;
    if (departingGarageIds.has(garageId)) return;
    events.emit('notice', { message: `You no longer have access to ${name}.`, tone: 'info' });
  });

  async function setUser(user) {
    const credentials = credentialStore.get();
    if (credentials?.user.id !== user.id) return;
    store.dispatch(userUpdated(user));
    await suppressError(credentialStore.save({ ...credentials, user }));
  }

  async function fetchAccount() {
    const engine = sessions.getEngine();
    if (!engine) return;
    const version = garageListVersion;
    const [user, garages, invites] = await Promise.all(
      ['/me', '/garages', '/me/invites'].map((path) => api.request({ method: 'GET', path })),
    ).catch((error) => {
      if (engine === sessions.getEngine()) store.dispatch(accountFetchFailed());
      throw error;
    });
    if (engine !== sessions.getEngine() || version !== garageListVersion) {
      await fetchAccount();
      return;
    }

    const removals = store
      .getState()
      .account.garages.filter(({ id }) => !garages.some((garage) => garage.id === id))
      .map(({ id }) => engine.handleAccessLost(id));
    store.dispatch(accountFetched({ garages, invites }));
    await Promise.all([setUser(user), ...removals]);
  }

  const refreshAccount = coalesceRuns(fetchAccount);

  async function authenticate(path, body) {
    const reply = await api.request({ method: 'POST', path, body });
    await sessions.startSession(reply);
    sessions.getEngine()?.resume();
    suppressError(refreshAccount());
    return reply;
  }

  async function giveUpGarage(garageId, path) {
    departingGarageIds.add(garageId);
    try {
      await api.request({ method: 'DELETE', path }).catch((error) => {
        // An earlier attempt whose response was lost has already succeeded.
        if (error.code !== 'not_found') throw error;
      });
      garageListVersion += 1;
      await sessions.getEngine()?.removeGarage(garageId);
    } finally {
      departingGarageIds.delete(garageId);
    }
  }

  return {
    signUp: (values) => authenticate('/auth/signup', values),
    signIn: (values) => authenticate('/auth/login', values),
    redeemMagicLink: (body) => authenticate('/auth/magic/redeem', body),

    /** Works offline: a session that the server never hears about expires unused. */
    async signOut() {
      const body = { refreshToken: credentialStore.get()?.refreshToken };
      await sessions.endSession(getUserId());
      suppressError(api.request({ method: 'POST', path: '/auth/logout', body }));
    },

    async deleteAccount() {
      const userId = getUserId();
      await api.request({ method: 'DELETE', path: '/me' });
      await sessions.endSession(userId);
    },

    setUser,
    refreshAccount,

    /** Resolves to the new garage, without opening it. */
    async createGarage(values) {
      const garage = await api.request({ method: 'POST', path: '/garages', body: values });
      garageListVersion += 1;
      store.dispatch(garageAdded(garage));
      return garage;
    },

    openGarage: async (garageId) => sessions.requireEngine().openGarage(garageId),
    leaveGarage: (garageId) =>
      giveUpGarage(garageId, `/garages/${garageId}/members/${getUserId()}`),
    deleteGarage: (garageId) => giveUpGarage(garageId, `/garages/${garageId}`),
  };
}
