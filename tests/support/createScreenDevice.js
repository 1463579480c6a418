import { readFile } from 'node:fs/promises';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import { createMemoryDevice } from './createMemoryDevice.js';

export const DATE_PICKER_TEST_ID = 'date-picker';

// Jest maps every asset module to the same value, and fonts are the only assets read as bytes.
const FONT_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';

function DatePicker(pickerProps) {
  return <View testID={DATE_PICKER_TEST_ID} {...pickerProps} />;
}

function createCameraView(addFile) {
  return function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({
        uri: addFile('capture.jpg', 'capture'),
        width: 4032,
        height: 3024,
      }),
    }));
    useEffect(() => {
      onCameraReady();
    }, [onCameraReady]);
    return null;
  };
}

/** The in-memory device, plus Jest mocks of the adapters that only screens use. */
export function createScreenDevice(options) {
  const device = createMemoryDevice(options);
  const { addFile } = device.controls;

  return {
    ...device,
    camera: { CameraView: createCameraView(addFile), requestPermission: jest.fn(async () => true) },
    components: { DatePicker, SheetTextInput: TextInput },
    files: {
      ...device.files,
      readAssetBytes: jest.fn(async () => new Uint8Array(await readFile(FONT_PATH))),
    },
    haptics: { notifyTick: jest.fn(), notifySuccess: jest.fn() },
    images: {
      cropAndResize: jest.fn(async (_uri, { size }) => ({
        uri: addFile('cropped.jpg', 'cropped'),
        ...size,
      })),
    },
    openSettings: jest.fn(async () => {}),
    pickers: {
      pickDocument: jest.fn(async () => null),
      pickPhotos: jest.fn(async () => ({ status: 'cancelled', photos: [] })),
    },
    splash: { hide: jest.fn() },
  };
}
