import { randomBytes, randomUUID } from 'node:crypto';

import { HttpError } from './HttpError.js';

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function findUserByEmail(state, email) {
  return [...state.users.values()].find((user) => user.email === normalizeEmail(email));
}

export function createUser(
  state,
  { id = randomUUID(), email, displayName, password = null, emailVerified = false },
) {
  const user = {
    id,
    email: normalizeEmail(email),
    displayName: displayName || normalizeEmail(email).split('@')[0],
    password,
    emailVerified,
    createdAt: new Date().toISOString(),
  };
  state.users.set(id, user);
  return user;
}

export function serializeUser({ password, ...user }) {
  return { ...user, hasPassword: password !== null };
}

/** Returns the sign-in response. */
export function startSession(state, user) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  state.sessions.push({ ...tokens, userId: user.id });
  return { ...tokens, user: serializeUser(user) };
}

export function authenticateUser(state, headers) {
  const session = state.sessions.find(
    ({ accessToken }) => headers.authorization === `Bearer ${accessToken}`,
  );
  const user = state.users.get(session?.userId);
  if (!user) throw new HttpError(401, 'unauthorized');
  return user;
}

/** `kind` is "verification", "magic" or "invite". */
export function sendMail(state, kind, email) {
  const code = randomBytes(4).toString('hex').toUpperCase();
  const mail = { kind, to: normalizeEmail(email), code, token: randomUUID() };
  state.sentMail.push(mail);
  state.unusedMail.add(mail);
  return mail;
}

/** Consumes the mail that `{ token }` or `{ email, code }` identifies, and returns its address. */
export function redeemMail(state, kind, { token, email, code }) {
  const isMatch = (mail) =>
    token
      ? mail.token === token
      : mail.to === normalizeEmail(email) && mail.code === code.toUpperCase();
  const mail = [...state.unusedMail].find(
    (candidate) => candidate.kind === kind && isMatch(candidate),
  );
  if (!state.unusedMail.delete(mail)) throw new HttpError(400, 'invalid_token');
  return mail.to;
}
