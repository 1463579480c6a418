// The first match wins, so "Engine oil" is an oil change.
const TYPE_PATTERNS = [
  ['oil', /\boil\b/i],
  ['brakes', /\b(brakes?|pads?|rotors?|calipers?)\b/i],
  ['tech_prep', /\b(tech|tech_prep|inspection)\b/i],
  ['suspension', /\b(suspension|alignment|shocks?|struts?|coilovers?)\b/i],
  ['engine', /\b(engine|spark plugs?|timing|coolant)\b/i],
];

/** Returns the service type that `text` names or implies, or 'other'. */
export function findServiceType(text) {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
