/** Orders by code unit, which sorts dates and timestamps and is far faster than localeCompare. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
