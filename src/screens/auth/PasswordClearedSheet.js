import { RowGroup } from '../../components/cards/Card.js';
import { ListRow, RowWithControls } from '../../components/cards/ListRow.js';
import { SheetBody } from '../../components/sheets/SheetBody.js';
import { Button } from '../../components/ui/Button.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { formatCount } from '../../domain/format.js';
import { useGarages } from '../../hooks/useGarages.js';
import { useGarageDeparture } from '../settings/useGarageDeparture.js';

function SharedGarageRow({ garage }) {
  const { leaveGarage } = useGarageDeparture(garage);
  return (
    <RowWithControls
      trailing={
        <TextButton
          label="Leave"
          aria-label={`Leave ${garage.name}`}
          color="danger"
          onPress={leaveGarage}
        />
      }
    >
      <ListRow title={garage.name} subtitle={formatCount(garage.memberCount, 'member')} />
    </RowWithControls>
  );
}

/** Shown after a magic link was the account's first proof of its address. */
export function PasswordClearedSheet({ onClose }) {
  const sharedGarages = useGarages().garages.filter(({ memberCount }) => memberCount > 1);

  return (
    <SheetBody
      title="Password removed"
      message="This address had not been confirmed, so someone else could have registered it. To be safe, its password was removed and other phones were signed out. Set a new one in Settings."
    >
      {sharedGarages.length > 0 && (
        <>
          <Text>Other people are in these garages. Leave any that you do not know.</Text>
          <RowGroup>
            {sharedGarages.map((garage) => (
              <SharedGarageRow key={garage.id} garage={garage} />
            ))}
          </RowGroup>
        </>
      )}
      <Button label="Got it" onPress={() => onClose()} />
    </SheetBody>
  );
}
