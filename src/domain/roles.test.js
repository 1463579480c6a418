import { buildMember } from '../../tests/support/builders.js';
import { canEdit, hasRole, isAdmin, isLastAdmin } from './roles.js';

test.each([
  ['viewer', false, false],
  ['editor', true, false],
  ['admin', true, true],
])('the role %s: canEdit %p, isAdmin %p', (role, ...expected) => {
  expect([canEdit(role), isAdmin(role)]).toEqual(expected);
});

test('a non-member is not even a Viewer', () => {
  expect(hasRole(undefined, 'viewer')).toBe(false);
});

test('only a sole Admin is the last Admin', () => {
  const admin = buildMember({ role: 'admin' });
  const editor = buildMember({ role: 'editor' });

  expect(isLastAdmin([admin, editor], admin.userId)).toBe(true);
  expect(isLastAdmin([admin, editor], editor.userId)).toBe(false);
  expect(isLastAdmin([admin, buildMember({ role: 'admin' })], admin.userId)).toBe(false);
});
