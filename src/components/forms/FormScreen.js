import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';
import { Footer } from '../layout/Footer.js';
import { Header } from '../layout/Header.js';
import { Screen } from '../layout/Screen.js';
import { Column, Row } from '../ui/Flex.js';
import { Notice } from '../ui/Notice.js';
import { SaveButton } from './SaveButton.js';

/**
 * A modal form whose Save button stays above the keyboard. `onSave(values)` stores the values and
 * leaves the screen. `blockedReason` disables Save, and `summary` sits at its left.
 */
export function FormScreen({
  title,
  actions,
  form,
  onSave,
  saveLabel,
  blockedReason,
  summary,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useFormDiscardGuard(form);

  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <Notice message={blockedReason} />
        <Notice message={form.saveError} tone="danger" />
        <Row gap={24}>
          {summary}
          <Column flex={1} style={{ minWidth: '40%' }}>
            <SaveButton
              form={form}
              onSave={onSave}
              label={saveLabel}
              isDisabled={Boolean(blockedReason)}
            />
          </Column>
        </Row>
      </Footer>
    </KeyboardStickyView>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<Header leading="close" title={title} actions={actions} />} footer={footer}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 32}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap={14} padding={SCREEN_PADDING}>
            {children}
          </Column>
        </KeyboardAwareScrollView>
      </Screen>
    </FormProvider>
  );
}
