import * as v from 'valibot';

import {
  MAX_EMAIL_LENGTH,
  MAX_GARAGE_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { ROLES } from '../roles.js';
import {
  countCharacters,
  defineOptionalText,
  defineRequiredText,
  trimmedTextField,
} from './fields.js';

export const emailField = v.pipe(
  defineRequiredText('Enter an e-mail address.', MAX_EMAIL_LENGTH),
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an address like name@example.com.'),
);

const newPasswordField = v.pipe(
  v.string(),
  v.check(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
  v.check(
    (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  ),
);

export const signInSchema = v.object({
  email: emailField,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export const signUpSchema = v.object({
  displayName: defineOptionalText(),
  email: emailField,
  password: newPasswordField,
});

export const garageSchema = v.object({
  name: defineRequiredText('Name the garage.', MAX_GARAGE_NAME_LENGTH),
  currency: v.optional(
    v.pipe(
      trimmedTextField,
      v.toUpperCase(),
      v.regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, like USD.'),
    ),
  ),
});

export const displayNameSchema = v.object({ displayName: defineRequiredText('Enter your name.') });

export const passwordChangeSchema = v.object({
  currentPassword: v.string(),
  password: newPasswordField,
});

export const inviteSchema = v.object({ email: emailField, role: v.picklist(ROLES) });
