import { useImperativeHandle } from 'react';
import { Image } from 'react-native';

import { drawTrackScene, SCENE_SIZE } from '../artwork/drawTrackScene.js';

const SENSOR_SIZE = { width: 4032, height: 3024 };
const SUBJECT = { bodyStyle: 'roadster', paintColor: '#3D8BE0', raceNumber: '42' };

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${SENSOR_SIZE.width}" height="${SENSOR_SIZE.height}"
  viewBox="0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}">${drawTrackScene(SUBJECT, 'noon')}</svg>`;
const SCENE_URI = `data:image/svg+xml;base64,${btoa(SCENE_SVG)}`;

/** Stands in for expo-camera's view with a drawn scene, so the preview needs no webcam. */
export function CameraView({ ref, style, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: SCENE_URI, ...SENSOR_SIZE }),
  }));

  return <Image source={{ uri: SCENE_URI }} style={style} onLoad={onCameraReady} />;
}
