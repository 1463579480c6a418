import { memo } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { buildVehicleDrawing, DRAWING_SIZE } from '../../domain/vehicleDrawing.js';
import { FONT_FAMILY } from '../../theme/tokens.js';

const VIEW_BOX = `0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`;

/** Fits its parent, and stands on the parent's bottom edge. */
export const VehicleDrawing = memo(function VehicleDrawing({ bodyStyle, paintColor, raceNumber }) {
  const { shapes, number } = buildVehicleDrawing({ bodyStyle, paintColor, raceNumber });

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMax meet"
    >
      {shapes.map(({ path, fill = 'none', ...paint }) => (
        <Path
          key={path}
          d={path}
          fill={fill}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...paint}
        />
      ))}
      {number && (
        <SvgText
          x={number.x}
          y={number.y}
          fill={number.fill}
          fontFamily={FONT_FAMILY.display}
          fontSize={number.fontSize}
          textAnchor="middle"
        >
          {number.text}
        </SvgText>
      )}
    </Svg>
  );
});
