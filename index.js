import { registerRootComponent } from 'expo';

import { App } from './src/App.js';
import { device } from './src/device/index.js';
import { keepSplashVisible } from './src/device/splash.js';
import { installTextDecoder } from './src/domain/import/installTextDecoder.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the API address when the app is bundled.');
}

function PhoneApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

installTextDecoder();
keepSplashVisible();
registerRootComponent(PhoneApp);
