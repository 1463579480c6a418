import { useColors } from '../../hooks/useColors.js';
import { Column } from './Flex.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tone = 'neutral', size = 40 }) {
  const backgroundColor = useColors()[`${tone}Background`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={tone} />
    </Column>
  );
}
