import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { parse } from 'valibot';

import { PasswordField } from '../../components/forms/PasswordField.js';
import { SaveButton } from '../../components/forms/SaveButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { Wordmark } from '../../components/ui/Wordmark.js';
import { emailField, signInSchema } from '../../domain/validation/index.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { AuthScreen } from './AuthScreen.js';
import { HeroVehicle } from './HeroVehicle.js';

function BrandHero() {
  const paddingTop = useIsCompact() ? 16 : 44;
  return (
    <Column>
      <Column style={{ paddingTop, paddingHorizontal: 24, paddingBottom: 12 }}>
        <Wordmark />
        <Text color="onHeaderMuted">Every car, part and job. The&nbsp;whole&nbsp;crew.</Text>
      </Column>
      <HeroVehicle bodyStyle="coupe" paintColor="#FFB81F" raceNumber="7" />
    </Column>
  );
}

export function SignInScreen({ navigation }) {
  const { account, api } = useRuntime();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
  });
  const { runAction, isBusy } = useExclusiveAction();

  async function requestMagicLink() {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = parse(emailField, form.getValues('email'));
    await api.request({ method: 'POST', path: '/auth/magic', body: { email } });
    navigation.navigate('CheckEmail', { email });
  }

  return (
    <AuthScreen form={form} hero={<BrandHero />}>
      <TextField
        name="email"
        label="E-mail"
        kind="login"
        placeholder="you@example.com"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField enterKeyHint="go" onSubmitEditing={() => form.save(account.signIn)} />
      <Notice tone="danger" message={form.saveError} />
      <SaveButton form={form} label="Sign in" onSave={account.signIn} />
      <Button
        label="E-mail me a sign-in link"
        icon={faEnvelope}
        variant="secondary"
        isBusy={isBusy}
        onPress={() => runAction(requestMagicLink)}
      />
      <Row gap={4} justify="center" shouldWrap>
        <Text variant="secondary">New here?</Text>
        <TextButton
          label="Create an account"
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </Row>
    </AuthScreen>
  );
}
