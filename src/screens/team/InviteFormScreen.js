import { useController } from 'react-hook-form';

import { Field } from '../../components/forms/Field.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { OptionList } from '../../components/sheets/ChoiceSheet.js';
import { inviteSchema } from '../../domain/validation/index.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { ROLE_OPTIONS } from './roleOptions.js';
import { useSendInvite } from './useSendInvite.js';

function RoleField() {
  const { field } = useController({ name: 'role' });
  return (
    <Field label="Role">
      <OptionList options={ROLE_OPTIONS} selectedValue={field.value} onSelect={field.onChange} />
    </Field>
  );
}

export function InviteFormScreen() {
  const sendInvite = useSendInvite();
  const closeScreen = useCloseScreen();
  const offlineReason = useOfflineReason('Inviting');
  const form = useValidatedForm({
    schema: inviteSchema,
    defaultValues: { email: '', role: 'editor' },
  });

  async function saveInvite(values) {
    await sendInvite(values);
    closeScreen();
  }

  return (
    <FormScreen
      title="Invite a teammate"
      form={form}
      saveLabel="Send invitation"
      blockedReason={offlineReason}
      onSave={saveInvite}
    >
      <TextField
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="off"
        placeholder="crew@example.com"
        hint="They get a link that is good for 7 days."
      />
      <RoleField />
    </FormScreen>
  );
}
