import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTransition } from 'react';

import { Button } from '../ui/Button.js';
import { EmptyState } from './EmptyState.js';

/** `message` says what happened and what is safe. The button is busy until `onRetry` settles. */
export function ErrorState({ title = 'That did not load', message, onRetry }) {
  const [isRetrying, startRetry] = useTransition();
  return (
    <EmptyState icon={faTriangleExclamation} tone="danger" title={title} message={message}>
      <Button
        label="Try again"
        icon={faRotateRight}
        isBusy={isRetrying}
        onPress={() => startRetry(() => onRetry())}
      />
    </EmptyState>
  );
}
