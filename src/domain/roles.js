/** In ascending order of privilege. */
export const ROLES = ['viewer', 'editor', 'admin'];

/** False for a missing `role`, so a non-member has no access. */
export function hasRole(role, minimumRole) {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

export function canEdit(role) {
  return hasRole(role, 'editor');
}

export function isAdmin(role) {
  return hasRole(role, 'admin');
}

export function isLastAdmin(members, userId) {
  const admins = members.filter((member) => isAdmin(member.role));
  return admins.length === 1 && admins[0].userId === userId;
}
