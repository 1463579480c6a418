import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';

import { joinDetails } from '../../domain/format.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from './EmptyState.js';

/** Names the search `query` and the `filterLabels` in force. */
export function NoMatchState({ query = '', filterLabels = [], onClear }) {
  const criteria = joinDetails(query.trim() && `“${query.trim()}”`, ...filterLabels);
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      tone="neutral"
      title="No match"
      message={`Nothing found for ${criteria}.`}
    >
      <Button label="Clear filters" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
