import { FormProvider } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Column } from '../../components/ui/Flex.js';
import { useColors } from '../../hooks/useColors.js';
import { RADIUS } from '../../theme/tokens.js';

// Keeps the button under the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 130;

const Panel = styled.View`
  flex-grow: 1;
  gap: 16px;
  padding: 24px 24px ${({ $bottomInset }) => $bottomInset + 16}px;
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** A signed-out screen: an optional fixed `header`, a green `hero`, and the form on a panel. */
export function AuthScreen({ form, header, hero, children }) {
  const insets = useSafeAreaInsets();
  const colors = useColors();

  return (
    <Column
      flex={1}
      style={{ paddingTop: header ? 0 : insets.top, backgroundColor: colors.header }}
    >
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {hero}
        <Panel $bottomInset={insets.bottom}>
          <FormProvider {...form}>{children}</FormProvider>
        </Panel>
      </KeyboardAwareScrollView>
    </Column>
  );
}
