import { shallowEqual, useSelector } from 'react-redux';

const selectGarages = ({ account: { garages, invites, status } }) => ({ garages, invites, status });

/** Returns the cached `{ garages, invites, status }`, which `account.refreshAccount` updates. */
export function useGarages() {
  return useSelector(selectGarages, shallowEqual);
}
