import { CODE_FORM_OPTIONS, CodeField } from '../../components/forms/CodeField.js';
import { FormSheet } from '../../components/forms/FormSheet.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

export function ConfirmEmailSheet({ email, onClose }) {
  const { api, account } = useRuntime();
  const { runAction } = useExclusiveAction();
  const showToast = useToast();
  const form = useValidatedForm(CODE_FORM_OPTIONS);

  async function confirmCode(body) {
    await api.request({ method: 'POST', path: '/me/email-verification/confirm', body });
    await account.refreshAccount();
    showToast({ message: 'E-mail address confirmed' });
    onClose();
  }

  async function resendCode() {
    await api.request({ method: 'POST', path: '/me/email-verification' });
    showToast({ message: 'Sent. Only the newest code works.' });
  }

  return (
    <FormSheet
      title="Confirm your e-mail"
      message={`Type the code that we sent to ${email}.`}
      form={form}
      saveLabel="Confirm"
      onSave={confirmCode}
    >
      <CodeField />
      <TextButton label="Send a new code" onPress={() => runAction(resendCode)} />
    </FormSheet>
  );
}
