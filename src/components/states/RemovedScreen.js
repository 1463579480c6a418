import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Header } from '../layout/Header.js';
import { GarageScreen } from '../layout/GarageScreen.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from './EmptyState.js';

/** Replaces a detail screen whose record is gone. `recordName` is a noun such as "part". */
export function RemovedScreen({ recordName }) {
  const navigation = useNavigation();
  // A screen that deleted its own record is unfocused while it slides away, and needs no message.
  const isFocused = useIsFocused();

  return (
    <GarageScreen header={<Header leading="back" title={recordName} />}>
      {isFocused && (
        <EmptyState
          icon={faTrashCan}
          tone="neutral"
          title="No longer here"
          message={`This ${recordName} was deleted. Activity shows who deleted it.`}
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </GarageScreen>
  );
}
