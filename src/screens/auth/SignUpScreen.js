import { PasswordField } from '../../components/forms/PasswordField.js';
import { SaveButton } from '../../components/forms/SaveButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { Header } from '../../components/layout/Header.js';
import { Notice } from '../../components/ui/Notice.js';
import { signUpSchema } from '../../domain/validation/index.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { AuthScreen } from './AuthScreen.js';
import { HeroVehicle } from './HeroVehicle.js';

export function SignUpScreen({ route }) {
  const { account } = useRuntime();
  const form = useValidatedForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });

  return (
    <AuthScreen
      form={form}
      header={<Header leading="back" title="Create an account" />}
      hero={<HeroVehicle bodyStyle="roadster" paintColor="#3D8BE0" raceNumber="1" />}
    >
      <TextField
        name="displayName"
        label="Your name"
        kind="name"
        placeholder="As your team knows you"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        name="email"
        label="E-mail"
        kind="login"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNew enterKeyHint="go" onSubmitEditing={() => form.save(account.signUp)} />
      <Notice tone="danger" message={form.saveError} />
      <SaveButton form={form} label="Create account" onSave={account.signUp} />
    </AuthScreen>
  );
}
