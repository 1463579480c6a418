import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, renderHook } from '@testing-library/react-native';

import { useCloseScreen } from './useCloseScreen.js';

const Stack = createStackNavigator();
const ROUTES = [{ name: 'Home' }, { name: 'Team' }, { name: 'Form' }];

// The stack's transition timers would otherwise update it outside act.
jest.useFakeTimers();

async function renderForm() {
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <NavigationContainer ref={navigation} initialState={{ routes: ROUTES }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {ROUTES.map(({ name }) => (
          <Stack.Screen key={name} name={name}>
            {() => name === 'Form' && children}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
  const { result } = await renderHook(useCloseScreen, { wrapper });
  return { navigation, closeScreen: result.current };
}

test('closes the screen while it is showing', async () => {
  const { navigation, closeScreen } = await renderForm();

  await act(async () => closeScreen());

  expect(navigation.getCurrentRoute().name).toBe('Team');
});

test('closes no other screen after the user has left', async () => {
  const { navigation, closeScreen } = await renderForm();
  await act(async () => navigation.goBack());

  await act(async () => closeScreen());

  expect(navigation.getCurrentRoute().name).toBe('Team');
});
