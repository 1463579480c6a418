const APP_LINK = /^pitcart:\/\/\/?(magic|invite)\/?\?(?:.*&)?token=([\w-]+)/;

/** Returns the `kind` ("magic" or "invite") and `token` of a mailed link; null for any other URL. */
export function parseAppLink(url) {
  const match = APP_LINK.exec(url ?? '');
  return match && { kind: match[1], token: match[2] };
}
