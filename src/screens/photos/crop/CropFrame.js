import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  getCenteredCrop,
  getFitScale,
  moveCrop,
  resizeCrop,
} from '../../../domain/photos/geometry.js';
import { useColors } from '../../../hooks/useColors.js';
import { CroppedImage } from './CroppedImage.js';

const HANDLE_SIZE = 48;
const MARK = { position: 'absolute', width: 22, height: 22 };
const MARK_THICKNESS = 4;

const CORNERS = {
  'top-left': { isLeft: true, isTop: true },
  'top-right': { isLeft: false, isTop: true },
  'bottom-left': { isLeft: true, isTop: false },
  'bottom-right': { isLeft: false, isTop: false },
};

function CornerHandle({ name, gesture, frame }) {
  const colors = useColors();
  const { isLeft, isTop } = CORNERS[name];
  const handle = {
    position: 'absolute',
    left: frame.left + (isLeft ? 0 : frame.width) - HANDLE_SIZE / 2,
    top: frame.top + (isTop ? 0 : frame.height) - HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
  };
  const mark = {
    [isLeft ? 'left' : 'right']: HANDLE_SIZE / 2 - MARK_THICKNESS,
    [isTop ? 'top' : 'bottom']: HANDLE_SIZE / 2 - MARK_THICKNESS,
    [isLeft ? 'borderLeftWidth' : 'borderRightWidth']: MARK_THICKNESS,
    [isTop ? 'borderTopWidth' : 'borderBottomWidth']: MARK_THICKNESS,
    borderColor: colors.accent,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID={`crop-handle-${name}`} collapsable={false} style={handle}>
        <View style={[MARK, mark]} />
      </View>
    </GestureDetector>
  );
}

/**
 * Shows `image` centered in `bounds`, dimmed outside `crop`. Dragging the frame moves the crop,
 * dragging a corner resizes it, and `onChange` gets the crop when the finger lifts.
 */
export function CropFrame({ image, crop, aspectRatio, bounds, onChange }) {
  const colors = useColors();
  const [draggedCrop, setDraggedCrop] = useState(null);
  // Android delivers no touch outside a view's parent, so the handles must fit inside `bounds`.
  const scale = getFitScale(image, {
    width: bounds.width - HANDLE_SIZE,
    height: bounds.height - HANDLE_SIZE,
  });

  function convertToFrame({ originX, originY, width, height }) {
    return {
      position: 'absolute',
      left: (bounds.width - image.width * scale) / 2 + originX * scale,
      top: (bounds.height - image.height * scale) / 2 + originY * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  function createDragGesture(corner) {
    function applyDrag({ translationX, translationY }) {
      const offset = { x: translationX / scale, y: translationY / scale };
      return corner
        ? resizeCrop(crop, { corner, offset, imageSize: image, aspectRatio })
        : moveCrop(crop, offset, image);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedCrop(applyDrag(event)))
      .onEnd((event) => onChange(applyDrag(event)))
      .onFinalize(() => setDraggedCrop(null));
  }

  const visibleCrop = draggedCrop ?? crop;
  const frame = convertToFrame(visibleCrop);

  return (
    <>
      <Image
        source={{ uri: image.uri }}
        accessibilityLabel="Whole photo"
        style={[convertToFrame(getCenteredCrop(image, null)), { opacity: 0.35 }]}
      />
      <CroppedImage
        image={image}
        crop={visibleCrop}
        scale={scale}
        label="Cropped photo"
        style={frame}
      />
      <GestureDetector gesture={createDragGesture(null)}>
        <View
          testID="crop-frame"
          collapsable={false}
          style={[frame, { borderWidth: 1, borderColor: colors.onHeader }]}
        />
      </GestureDetector>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <CornerHandle key={name} name={name} frame={frame} gesture={createDragGesture(corner)} />
      ))}
    </>
  );
}
