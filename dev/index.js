import { registerRootComponent } from 'expo';

import { App } from '../src/App.js';
import { previewDevice } from './preview/previewDevice.js';
import { SETTING_KEYS } from './preview/storageNames.js';

// The stored address lets one exported preview serve test runs that each have their own server.
const apiUrl = localStorage.getItem(SETTING_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;

function PreviewApp() {
  return <App device={previewDevice} apiUrl={apiUrl} />;
}

registerRootComponent(PreviewApp);
