import { Image } from 'expo-image';
import { View } from 'react-native';

/** Shows only the `crop` of `image`, at `scale` points per pixel. */
export function CroppedImage({ image, crop, scale, label, style }) {
  return (
    <View
      style={[
        { width: crop.width * scale, height: crop.height * scale, overflow: 'hidden' },
        style,
      ]}
    >
      <Image
        source={{ uri: image.uri }}
        accessibilityLabel={label}
        style={{
          position: 'absolute',
          left: -crop.originX * scale,
          top: -crop.originY * scale,
          width: image.width * scale,
          height: image.height * scale,
        }}
      />
    </View>
  );
}
