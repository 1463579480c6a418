/** Has `admin` invite `account` with `role`, and accepts with the token from the invitation mail. */
export async function joinGarage({ readMail }, { garageId, admin, account, role }) {
  await admin.api.post(`/garages/${garageId}/invites`, { email: account.email, role });
  const { token } = await readMail(account.email, /invited you/);
  await account.api.post('/invites/redeem', { token });
}
