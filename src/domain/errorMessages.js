const SERVER_FAULT_MESSAGE = 'The server is having trouble. Try again in a moment.';
const VERSION_MISMATCH_MESSAGE = "The server didn't understand that. Check for an app update.";
const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = new Map(
  Object.entries({
    network: "Can't reach the server. Check your connection and try again.",
    timeout: 'The server took too long. Try again.',
    internal: SERVER_FAULT_MESSAGE,
    unavailable: SERVER_FAULT_MESSAGE,
    mail_unavailable: "The e-mail couldn't be sent. Try again in a moment.",
    rate_limited: 'Too many tries. Wait a few minutes and try again.',
    bad_request: VERSION_MISMATCH_MESSAGE,
    route_not_found: VERSION_MISMATCH_MESSAGE,
    method_not_allowed: VERSION_MISMATCH_MESSAGE,
    validation_failed: "Some of the details weren't accepted.",
    payload_too_large: "That's too large to send.",

    unauthorized: 'Your session ended. Sign in again.',
    invalid_credentials: "That e-mail and password don't match.",
    invalid_token: 'That link or code is wrong or has expired.',
    email_taken: 'That e-mail already has an account. Sign in instead.',
    email_not_verified: 'Confirm your e-mail address first.',

    forbidden: "Your role in this garage doesn't allow that.",
    last_admin: 'A garage needs at least one Admin. Make someone else an Admin first.',
    already_member: 'That person is already on the team.',
    invite_expired: 'This invitation has expired. Ask an Admin for a new one.',
    invite_email_mismatch: 'This invitation is for a different e-mail address.',

    not_found: 'The record this needs was deleted, or you no longer have access to it.',
    already_exists: 'It has already been added.',
    superseded: 'A teammate changed the same thing after you, so their change was kept.',
    successor_completed: "The next repeat is already done, so this task can't be reopened.",
    photo_limit: 'The photo limit is reached. Delete a photo to make room.',
    invalid_image: "That file couldn't be read as a photo.",

    // The phone raises these two itself.
    photo_missing: 'The photo is no longer on this phone.',
    storage_failed: "Couldn't save on this phone. Free up some storage and try again.",
  }),
);

/** Words an error for users from its `code`. The server's own message is never shown. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE.get(error?.code) ?? DEFAULT_MESSAGE;
}
