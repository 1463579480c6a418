import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';

import { MIN_PASSWORD_LENGTH } from '../../domain/limits.js';
import { IconButton } from '../ui/IconButton.js';
import { TextField } from './TextField.js';

/** `isNew` asks the password manager for a new password, and shows the length rule. */
export function PasswordField({
  name = 'password',
  label = 'Password',
  isNew = false,
  ...fieldProps
}) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      name={name}
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? faEyeSlash : faEye}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
