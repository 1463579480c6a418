import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';

import { useMenu } from '../../hooks/useMenu.js';
import { IconButton } from './IconButton.js';

/** A header button that opens `actions` (see useMenu) in a sheet named `title`. */
export function MenuButton({ label = 'More', title, actions }) {
  const openMenu = useMenu();
  return (
    <IconButton icon={faEllipsis} label={label} onPress={() => openMenu({ title, actions })} />
  );
}
