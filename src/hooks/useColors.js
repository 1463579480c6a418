import { useTheme } from 'styled-components/native';

export function useColors() {
  return useTheme().colors;
}
