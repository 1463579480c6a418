import { randomUUID } from 'node:crypto';

import { putRecords } from '../../../src/domain/replica/index.js';
import { isLastAdmin } from '../../../src/domain/roles.js';
import {
  createUser,
  findUserByEmail,
  redeemMail,
  sendMail,
  serializeUser,
  startSession,
} from '../accounts.js';
import { deleteGarage, listGaragesOf, setMemberRole } from '../garages.js';
import { HttpError } from '../HttpError.js';

function signUp({ state, body: { email, password, displayName } }) {
  if (findUserByEmail(state, email)) throw new HttpError(409, 'email_taken');
  sendMail(state, 'verification', email);
  return {
    status: 201,
    body: startSession(state, createUser(state, { email, password, displayName })),
  };
}

function logIn({ state, body }) {
  const user = findUserByEmail(state, body.email);
  if (!user?.password || user.password !== body.password)
    throw new HttpError(401, 'invalid_credentials');
  return { body: startSession(state, user) };
}

function sendMagicLink({ state, body }) {
  sendMail(state, 'magic', body.email);
  return { status: 202 };
}

function redeemMagicLink({ state, body }) {
  const email = redeemMail(state, 'magic', body);
  const user = findUserByEmail(state, email) ?? createUser(state, { email });
  const wasPasswordCleared = !user.emailVerified && user.password !== null;
  if (wasPasswordCleared) user.password = null;
  user.emailVerified = true;
  return { body: { ...startSession(state, user), wasPasswordCleared } };
}

function refreshSession({ state, body }) {
  const session = state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
  const user = state.users.get(session?.userId);
  if (!user) throw new HttpError(401, 'invalid_token');
  session.accessToken = randomUUID();
  const { accessToken, refreshToken } = session;
  return { body: { accessToken, refreshToken, user: serializeUser(user) } };
}

function logOut({ state, body }) {
  state.sessions = state.sessions.filter(({ refreshToken }) => refreshToken !== body.refreshToken);
  return { status: 204 };
}

function renameUser({ state, user, body: { displayName } }) {
  user.displayName = displayName;
  for (const garage of listGaragesOf(state, user)) {
    garage.commitReplica(
      putRecords(garage.replica, 'members', [{ ...garage.getMember(user.id), displayName }]),
    );
  }
  return { body: serializeUser(user) };
}

function setPassword({ user, body: { password, currentPassword } }) {
  if (currentPassword && currentPassword !== user.password) {
    throw new HttpError(403, 'invalid_credentials', { currentPassword: 'That password is wrong.' });
  }
  user.password = password;
  return { body: serializeUser(user) };
}

function sendVerificationCode({ state, user }) {
  sendMail(state, 'verification', user.email);
  return { status: 202 };
}

function confirmEmail({ state, user, body }) {
  redeemMail(state, 'verification', { email: user.email, code: body.code });
  user.emailVerified = true;
  return { body: serializeUser(user) };
}

function deleteAccount({ state, user }) {
  const garages = listGaragesOf(state, user);
  const isShared = (garage) => garage.listMembers().length > 1;
  if (garages.some((garage) => isShared(garage) && isLastAdmin(garage.listMembers(), user.id))) {
    throw new HttpError(409, 'last_admin');
  }
  for (const garage of garages) {
    if (isShared(garage)) setMemberRole(garage, user, user.id, null);
    else deleteGarage(state, garage);
  }
  state.users.delete(user.id);
  return { status: 204 };
}

export const accountRoutes = {
  'POST /auth/signup': signUp,
  'POST /auth/login': logIn,
  'POST /auth/magic': sendMagicLink,
  'POST /auth/magic/redeem': redeemMagicLink,
  'POST /auth/refresh': refreshSession,
  'POST /auth/logout': logOut,
  'GET /me': ({ user }) => ({ body: serializeUser(user) }),
  'PATCH /me': renameUser,
  'DELETE /me': deleteAccount,
  'PUT /me/password': setPassword,
  'POST /me/email-verification': sendVerificationCode,
  'POST /me/email-verification/confirm': confirmEmail,
};
