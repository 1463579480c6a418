import { useController } from 'react-hook-form';
import { styled } from 'styled-components/native';

import { ListRow } from '../cards/ListRow.js';

const Track = styled.View`
  width: 50px;
  padding: 3px;
  border-radius: 15px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.link : theme.colors.border)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.surface : theme.colors.textMuted)};
  transform: scale(${({ $isOn }) => ($isOn ? 1 : 0.75)});
`;

/** A row for a RowGroup. The whole row is the switch, since a native switch is under 44 pt high. */
export function SwitchRow({ label, description, isOn, onChange }) {
  return (
    <ListRow
      role="switch"
      label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      trailing={
        <Track $isOn={isOn}>
          <Thumb $isOn={isOn} />
        </Track>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

export function SwitchField({ name, ...rowProps }) {
  const { field } = useController({ name });
  return <SwitchRow isOn={Boolean(field.value)} onChange={field.onChange} {...rowProps} />;
}
