import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useDevice } from '../hooks/useDevice.js';
import { useRuntime } from '../hooks/useRuntime.js';
import { useSession } from '../hooks/useSession.js';
import { useSheets } from '../hooks/useSheets.js';
import { useToast } from '../hooks/useToast.js';
import { renderScreenLayout } from './renderScreenLayout.js';
import { listRoutes } from './routes.js';
import { useAppLinks } from './useAppLinks.js';
import { usePasswordClearedNotice } from './usePasswordClearedNotice.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // By default, turning the animation off for reduced motion also turns off swipe back.
  gestureEnabled: Platform.OS === 'ios',
  // A detached screen can get `display: none`, under which FlashList measures each row as 0 high,
  // renders them all and loses its scroll position.
  detachPreviousScreen: false,
};

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
}

function useSyncNotices() {
  const { events } = useRuntime();
  const showToast = useToast();

  useEffect(() => {
    events.on('notice', showToast);
    return () => {
      events.off('notice', showToast);
    };
  }, [events, showToast]);
}

function getAnimation(route, isMotionReduced) {
  if (isMotionReduced) return 'none';
  // Outside iOS, 'default' scales the screen, and a list that measures itself then stays narrow.
  return route.isModal ? 'slide_from_bottom' : 'slide_from_right';
}

export function RootNavigator() {
  const session = useSession();
  const { splash } = useDevice();
  const { dismissSheets } = useSheets();
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  useSyncNotices();
  useAppLinks();
  usePasswordClearedNotice();

  // No screen or sheet may outlive the user or the garage that it was opened for.
  const scopeKey = `${session.status}:${session.garageId}`;
  useEffect(() => dismissSheets, [scopeKey, dismissSheets]);

  if (session.status === 'restoring') return null;
  return (
    <NavigationContainer key={scopeKey} theme={navigationTheme} onReady={splash.hide}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
        {listRoutes(session).map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={{ animation: getAnimation(route, isMotionReduced) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
