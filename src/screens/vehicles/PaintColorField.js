import { useController } from 'react-hook-form';
import { styled } from 'styled-components/native';

import { ChipRow } from '../../components/ui/Chip.js';
import { Column } from '../../components/ui/Flex.js';
import { Touchable } from '../../components/ui/Touchable.js';

export const PAINT_COLORS = {
  Blue: '#3D8BE0',
  Red: '#C8402F',
  White: '#E9ECE6',
  Yellow: '#FFB81F',
  Black: '#151A1C',
  Silver: '#A9B3B5',
  Green: '#3C9A5F',
  Orange: '#EE7623',
  Gray: '#687376',
  Navy: '#2B4C9B',
  Teal: '#2FB5B0',
  Lime: '#A5D02C',
  Purple: '#8456C9',
  Pink: '#EC6FA8',
  Maroon: '#86263A',
  Tan: '#C2A272',
};

const Ring = styled(Touchable)`
  padding: 3px;
  border-radius: 22px;
  border: 2px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.text : 'transparent')};
`;

const Swatch = styled.View`
  width: 34px;
  height: 34px;
  border-radius: 17px;
  border: 1px solid rgba(128, 128, 128, 0.5);
  background-color: ${({ $color }) => $color};
`;

export function PaintColorField() {
  const { field } = useController({ name: 'paintColor' });
  const selectedColor = field.value.toUpperCase();

  return (
    <Column role="radiogroup" aria-label="Paint color">
      <ChipRow>
        {Object.entries(PAINT_COLORS).map(([name, color]) => (
          <Ring
            key={name}
            role="radio"
            label={name}
            aria-checked={color === selectedColor}
            $isSelected={color === selectedColor}
            onPress={() => field.onChange(color)}
          >
            <Swatch $color={color} />
          </Ring>
        ))}
      </ChipRow>
    </Column>
  );
}
