import { IconTile } from '../ui/IconTile.js';
import { StatusRow } from './StatusRow.js';

/** A StatusRow that names an action. Without an `icon` it takes ListRow's `leading`. */
export function ActionRow({ label, description, icon, tone, leading, isDestructive, ...rowProps }) {
  return (
    <StatusRow
      label={label}
      accessibilityHint={description}
      title={label}
      titleColor={isDestructive ? 'danger' : 'text'}
      subtitle={description}
      leading={
        icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={36} /> : leading
      }
      {...rowProps}
    />
  );
}
