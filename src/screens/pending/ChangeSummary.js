import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';

import { ListRow } from '../../components/cards/ListRow.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { formatRelativeTime, joinDetails } from '../../domain/format.js';
import { useGarages } from '../../hooks/useGarages.js';
import { useSession } from '../../hooks/useSession.js';

const ICONS_BY_ENTITY = {
  vehicle: faCarSide,
  photo: faCamera,
  part: faGears,
  serviceEntry: faWrench,
  servicePart: faWrench,
  shoppingItem: faCartShopping,
  task: faListCheck,
  checklistTemplate: faClipboardCheck,
  checklistRun: faClipboardCheck,
};

/** What was changed and when, and in which garage if not in the open one. */
export function ChangeSummary({ entry, tone, children }) {
  const { garageId } = useSession();
  const { garages } = useGarages();
  const [entity] = entry.mutation.type.split('/');
  const garageName = garages.find(({ id }) => id === entry.garageId)?.name ?? 'Former garage';

  return (
    <ListRow
      leading={<IconTile icon={ICONS_BY_ENTITY[entity]} tone={tone} />}
      title={entry.description.title}
      subtitle={joinDetails(
        entry.garageId !== garageId && garageName,
        `Entered ${formatRelativeTime(entry.mutation.editedAt)}`,
      )}
    >
      {children}
    </ListRow>
  );
}
