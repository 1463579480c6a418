import { render } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { LIGHT_THEME } from '../../src/theme/themes.js';

/** Renders a component that needs the theme but not the rest of the app. */
export function renderThemed(element) {
  return render(<ThemeProvider theme={LIGHT_THEME}>{element}</ThemeProvider>);
}
