import { createHmac } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { createSerialExecutor } from '../../src/sync/concurrency.js';
import {
  dropRequest,
  dropResponse,
  isMutationRequest,
  respondWithError,
  respondWithPortalPage,
} from '../support/interceptors.js';

// About the duration of one write, so that a kill lands before, inside or after its transaction.
const MAX_KILL_DELAY_MS = 12;

// Progress streams, redirect handling and compression would take about half of a seed's time.
const LEAN_TRANSPORT = { maxRedirects: 0, onUploadProgress: null, onDownloadProgress: null };

export const FAULT_WEIGHTS = {
  none: 75,
  lostRequest: 4,
  lostResponse: 7,
  concurrentDuplicate: 3,
  lateDuplicate: 3,
  captivePortal: 4,
  errorBeforeCommit: 2,
  errorAfterCommit: 2,
};

/** Returns the same access token, as the server would have issued it long ago. */
function backdateToken(accessToken, jwtSecret) {
  const [header, payload] = accessToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1_000_000_000 };
  const message = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${message}.${createHmac('sha256', jwtSecret).update(message).digest('base64url')}`;
}

/** The unreliable network between all clients and the server. It reports to `ledger`. */
export function createNetwork({ server, random, ledger, faultWeights, shouldDropIdempotencyKey }) {
  const operationsInFlight = new Set();
  const expiredTokens = new Set();
  const heldDuplicates = [];
  const runExclusively = createSerialExecutor();
  let isReliable = true;
  let shouldKillServer = false;

  const faults = {
    none: (config, sendRequest) => sendRequest(),
    lostRequest: dropRequest,
    lostResponse: dropResponse,
    captivePortal: (config) => respondWithPortalPage(random.pickItem([200, 401, 404, 511]))(config),
    errorBeforeCommit: respondWithError(503, 'unavailable'),

    async errorAfterCommit(config, sendRequest) {
      await sendRequest();
      return respondWithError(500, 'internal')(config);
    },

    async concurrentDuplicate(config, sendRequest) {
      return random.pickItem(await Promise.all([sendRequest(), sendRequest()]));
    },

    async lateDuplicate(config, sendRequest) {
      const response = await sendRequest();
      if (isMutationRequest(config) && response.status < 300) heldDuplicates.push(sendRequest);
      return response;
    },

    async serverKill(config, sendRequest) {
      const response = sendRequest();
      const delayMs = random.drawInteger(0, MAX_KILL_DELAY_MS);
      const restart = runExclusively(() => delay(delayMs).then(server.restart));
      await Promise.allSettled([response, restart]);
      return response;
    },
  };

  function chooseFault(config) {
    if (isReliable) return 'none';
    if (!shouldKillServer || !isMutationRequest(config)) return random.pickWeighted(faultWeights);
    shouldKillServer = false;
    return 'serverKill';
  }

  async function deliverRequest(httpAdapter, config) {
    const headers = config.headers.concat({ 'Accept-Encoding': 'identity' });
    const accessToken = headers.get('Authorization')?.replace('Bearer ', '');
    if (expiredTokens.has(accessToken)) {
      headers.set('Authorization', `Bearer ${backdateToken(accessToken, server.jwtSecret)}`);
    }
    if (shouldDropIdempotencyKey) headers.delete('Idempotency-Key');
    const response = await httpAdapter({ ...config, ...LEAN_TRANSPORT, headers });
    if (isMutationRequest(config)) ledger.recordResponse(config, response);
    return response;
  }

  async function trackOperation(operation) {
    operationsInFlight.add(operation);
    try {
      return await operation;
    } finally {
      operationsInFlight.delete(operation);
    }
  }

  return {
    /** Returns the axios adapter that sends through this network. */
    wrapAdapter: (httpAdapter) => (config) => {
      const faultName = chooseFault(config);
      if (faultName !== 'none') ledger.countEvent(faultName);
      return trackOperation(faults[faultName](config, () => deliverRequest(httpAdapter, config)));
    },

    setReliable(value) {
      isReliable = value;
    },
    killServerAtNextWrite() {
      shouldKillServer = true;
    },
    expireToken: (accessToken) => expiredTokens.add(accessToken),
    deliverDuplicates: () => Promise.allSettled(heldDuplicates.splice(0).map((send) => send())),
    /** For the simulation's own requests, which a server kill must not interrupt. */
    runWhileServerIsUp: runExclusively,
    waitForRequests: () => Promise.allSettled(operationsInFlight),
  };
}
