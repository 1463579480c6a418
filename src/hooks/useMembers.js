import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareStrings } from '../domain/compareStrings.js';
import { useRecords } from './useRecords.js';

const sortByJoinTime = weakMapMemoize((members) =>
  [...members].sort(
    (left, right) =>
      compareStrings(left.joinedAt, right.joinedAt) || compareStrings(left.id, right.id),
  ),
);

/** The garage's members in the order that they joined. */
export function useMembers() {
  return sortByJoinTime(useRecords('members'));
}
