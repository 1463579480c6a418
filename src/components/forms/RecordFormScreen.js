import { useState } from 'react';

import { useReadOnlyReason } from '../../hooks/useReadOnlyReason.js';
import { RemovedScreen } from '../states/RemovedScreen.js';
import { FormScreen } from './FormScreen.js';

/** A FormScreen for a garage record, which only an Editor can save, and only while it exists. */
export function RecordFormScreen({ isRemoved, blockedReason, ...formScreenProps }) {
  const readOnlyReason = useReadOnlyReason(isRemoved);
  // A menu or a toast can offer to edit a record that was deleted while it was showing.
  const [wasRemovedOnMount] = useState(isRemoved);

  if (wasRemovedOnMount) return <RemovedScreen recordName="record" />;
  return <FormScreen blockedReason={readOnlyReason ?? blockedReason} {...formScreenProps} />;
}
