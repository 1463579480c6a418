import { addDecimals, multiplyDecimals, sumDecimals } from '../decimal.js';

/** Returns quantity × cost. `cost` is the cost of one unit; null counts as 0. */
export function getServicePartCost({ quantity, cost }) {
  return cost === null ? '0' : multiplyDecimals(quantity, cost);
}

export function getPartsCost(serviceParts) {
  return sumDecimals(serviceParts.map(getServicePartCost));
}

/** Returns labor plus parts. `serviceParts` holds only this entry's parts. */
export function getEntryCost({ laborCost }, serviceParts) {
  return addDecimals(laborCost ?? '0', getPartsCost(serviceParts));
}
