import { FormScreen } from '../../components/forms/FormScreen.js';
import { PasswordField } from '../../components/forms/PasswordField.js';
import { Notice } from '../../components/ui/Notice.js';
import { passwordChangeSchema } from '../../domain/validation/index.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

const FORM_OPTIONS = {
  schema: passwordChangeSchema,
  defaultValues: { currentPassword: '', password: '' },
  messagesByCode: { invalid_credentials: 'That is not your current password.' },
};

export function PasswordFormScreen() {
  const { api, account } = useRuntime();
  const { user } = useSession();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const offlineReason = useOfflineReason('Changing the password');
  const form = useValidatedForm(FORM_OPTIONS);

  async function savePassword({ password, currentPassword }) {
    const body = { password, currentPassword: currentPassword || undefined };
    await api.request({ method: 'PUT', path: '/me/password', body });
    closeScreen();
    showToast({ message: 'Password saved' });
    await account.setUser({ ...user, hasPassword: true });
  }

  return (
    <FormScreen
      title={user.hasPassword ? 'Change password' : 'Set a password'}
      form={form}
      blockedReason={offlineReason}
      onSave={savePassword}
    >
      {user.hasPassword && (
        <PasswordField
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign in with an e-mailed link, then leave this empty."
        />
      )}
      <PasswordField label="New password" isNew />
      <Notice tone="info" message="Saving signs you out on your other phones." />
    </FormScreen>
  );
}
