/** A vehicle's specs as `{ name, value }`, in the order that the user gave them. */
export function listSpecs({ specs, specOrder }) {
  return specOrder.map((name) => ({ name, value: specs[name] }));
}
