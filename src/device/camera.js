import { Camera, CameraView } from 'expo-camera';

export const camera = {
  CameraView,

  /** Resolves to whether access is granted. */
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
};
