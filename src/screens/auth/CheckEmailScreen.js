import { CODE_FORM_OPTIONS, CodeField } from '../../components/forms/CodeField.js';
import { SaveButton } from '../../components/forms/SaveButton.js';
import { Header } from '../../components/layout/Header.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useMagicLink } from '../../hooks/useMagicLink.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { AuthScreen } from './AuthScreen.js';
import { HeroVehicle } from './HeroVehicle.js';

export function CheckEmailScreen({ route }) {
  const { email } = route.params;
  const { api } = useRuntime();
  const redeemMagicLink = useMagicLink();
  const showToast = useToast();
  const form = useValidatedForm(CODE_FORM_OPTIONS);
  const { runAction, isBusy } = useExclusiveAction();
  const redeemCode = ({ code }) => redeemMagicLink({ email, code });

  async function resendLink() {
    await api.request({ method: 'POST', path: '/auth/magic', body: { email } });
    showToast({ message: 'Sent. Only the newest e-mail works.' });
  }

  return (
    <AuthScreen
      form={form}
      header={<Header leading="back" title="Check your e-mail" />}
      hero={<HeroVehicle bodyStyle="truck" paintColor="#C8402F" raceNumber="@" />}
    >
      <Text color="textMuted">
        We sent a sign-in link to <Text variant="bodyStrong">{email}</Text>. Open it on this phone,
        or type the code from the same e-mail. It works for 10 minutes.
      </Text>
      <CodeField enterKeyHint="go" onSubmitEditing={() => form.save(redeemCode)} />
      <Notice tone="danger" message={form.saveError} />
      <SaveButton form={form} label="Sign in with code" onSave={redeemCode} />
      <Button
        label="Send it again"
        variant="secondary"
        isBusy={isBusy}
        onPress={() => runAction(resendLink)}
      />
    </AuthScreen>
  );
}
