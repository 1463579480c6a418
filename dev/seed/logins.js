export const DEMO_PASSWORD = 'pitcart-demo';

export const DEMO_USERS = {
  dana: { role: 'admin', email: 'admin@pitcart.test', displayName: 'Dana Whitfield' },
  marcus: { role: 'editor', email: 'editor@pitcart.test', displayName: 'Marcus Okafor' },
  priya: { role: 'editor', email: 'editor2@pitcart.test', displayName: 'Priya Raman' },
  sam: { role: 'viewer', email: 'viewer@pitcart.test', displayName: 'Sam Lindqvist' },
};
