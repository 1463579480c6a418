import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { sendMail, normalizeEmail } from '../accounts.js';
import { addMember, authorizeGarage, setMemberRole } from '../garages.js';
import { HttpError, requireFound } from '../HttpError.js';

const INVITE_LIFETIME_DAYS = 7;

function listPendingInvites(state) {
  return state.invites.filter(({ status }) => status === 'pending');
}

function getPendingInvite({ state, params }) {
  return requireFound(listPendingInvites(state).find(({ id }) => id === params.id));
}

function serializeInvite({ token, ...invite }) {
  return invite;
}

/** Invitations are not replicated: the new revision makes an Admin's app fetch them again. */
function publishInviteChange(state, { garageId }) {
  const garage = state.garages.get(garageId);
  garage.commitReplica(garage.replica);
}

function createInvite(request) {
  const { state, user, body } = request;
  const garage = authorizeGarage(request, 'admin');
  const email = normalizeEmail(body.email);
  if (garage.listMembers().some((member) => member.email === email)) {
    throw new HttpError(409, 'already_member');
  }
  const invite = {
    id: randomUUID(),
    garageId: garage.id,
    email,
    role: body.role,
    status: 'pending',
    token: sendMail(state, 'invite', email).token,
    invitedBy: user.id,
    createdAt: new Date().toISOString(),
    expiresAt: addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString(),
  };
  const isReplaced = (other) => other.garageId === garage.id && other.email === email;
  state.invites = [...state.invites.filter((other) => !isReplaced(other)), invite];
  publishInviteChange(state, invite);
  return { status: 201, body: serializeInvite(invite) };
}

function listGarageInvites(request) {
  const garage = authorizeGarage(request, 'admin');
  const invites = listPendingInvites(request.state).filter(
    ({ garageId }) => garageId === garage.id,
  );
  return { body: invites.map(serializeInvite) };
}

function listOwnInvites({ state, user }) {
  const revealIfVerified = (value) => (user.emailVerified ? value : null);
  const invites = listPendingInvites(state).filter(({ email }) => email === user.email);
  return {
    body: invites.map(({ id, role, expiresAt, garageId, invitedBy }) => ({
      id,
      role,
      expiresAt,
      garageId: revealIfVerified(garageId),
      garageName: revealIfVerified(state.garages.get(garageId).getGarageRecord().name),
      invitedByName: revealIfVerified(state.users.get(invitedBy)?.displayName ?? null),
    })),
  };
}

function revokeInvite(request) {
  const invite = getPendingInvite(request);
  request.state.garages.get(invite.garageId).requireRole(request.user, 'admin');
  invite.status = 'revoked';
  publishInviteChange(request.state, invite);
  return { status: 204 };
}

function getOwnInvite(request) {
  const invite = getPendingInvite(request);
  requireFound(invite.email === request.user.email);
  if (!request.user.emailVerified) throw new HttpError(403, 'email_not_verified');
  return invite;
}

function acceptInvite({ state, user }, invite) {
  const garage = state.garages.get(invite.garageId);
  invite.status = 'accepted';
  addMember(garage, user, invite.role, {
    user,
    entity: 'member',
    entityId: user.id,
    action: 'created',
    summary: 'joined the garage',
  });
  return { body: garage.serializeFor(user) };
}

function declineInvite(request) {
  const invite = getOwnInvite(request);
  invite.status = 'revoked';
  publishInviteChange(request.state, invite);
  return { status: 204 };
}

function redeemInvite(request) {
  const { state, user, body } = request;
  const invite = listPendingInvites(state).find(({ token }) => token === body.token);
  if (!invite) throw new HttpError(400, 'invalid_token');
  if (invite.email !== user.email) throw new HttpError(403, 'invite_email_mismatch');
  user.emailVerified = true;
  return acceptInvite(request, invite);
}

function changeRole(request) {
  const { user, params, body } = request;
  const garage = authorizeGarage(request, 'admin');
  setMemberRole(garage, user, params.userId, body.role);
  return { body: garage.getMember(params.userId) };
}

function removeMember(request) {
  const { user, params } = request;
  const garage = authorizeGarage(request, params.userId === user.id ? 'viewer' : 'admin');
  setMemberRole(garage, user, params.userId, null);
  return { status: 204 };
}

export const teamRoutes = {
  'GET /garages/:id/members': (request) => ({
    body: authorizeGarage(request, 'viewer').listMembers(),
  }),
  'PATCH /garages/:id/members/:userId': changeRole,
  'DELETE /garages/:id/members/:userId': removeMember,
  'GET /garages/:id/invites': listGarageInvites,
  'POST /garages/:id/invites': createInvite,
  'GET /me/invites': listOwnInvites,
  'DELETE /invites/:id': revokeInvite,
  'POST /invites/:id/accept': (request) => acceptInvite(request, getOwnInvite(request)),
  'POST /invites/:id/decline': declineInvite,
  'POST /invites/redeem': redeemInvite,
};
