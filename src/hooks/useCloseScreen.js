import { useNavigation } from '@react-navigation/native';

/**
 * Returns closeScreen(), for the end of a network request. The user may have left during the
 * request, and goBack would then pop the screen that they are on.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
