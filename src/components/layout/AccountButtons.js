import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useNavigation } from '@react-navigation/native';

import { useFeed } from '../../hooks/useFeed.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { AccountSheet } from '../sheets/AccountSheet.js';
import { Avatar } from '../ui/Avatar.js';
import { IconButton } from '../ui/IconButton.js';
import { Touchable } from '../ui/Touchable.js';

/** The header's Activity button and the avatar that opens the account sheet. */
export function AccountButtons() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { hasUnseen } = useFeed();
  const { openSheet } = useSheets();

  async function openAccountSheet() {
    const routeName = await openSheet(AccountSheet, { user });
    if (routeName) navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton
        icon={faBolt}
        label={hasUnseen ? 'Activity, new events' : 'Activity'}
        hasDot={hasUnseen}
        onPress={() => navigation.navigate('Activity')}
      />
      <Touchable
        label="Account"
        onPress={openAccountSheet}
        style={{ alignItems: 'center', justifyContent: 'center' }}
      >
        <Avatar name={user?.displayName} size={40} />
      </Touchable>
    </>
  );
}
