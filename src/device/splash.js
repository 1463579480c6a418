import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen until `splash.hide()`. Must be called before the first render. */
export const keepSplashVisible = preventAutoHideAsync;

export const splash = { hide };
