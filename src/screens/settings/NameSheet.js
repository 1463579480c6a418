import { FormSheet } from '../../components/forms/FormSheet.js';
import { TextField } from '../../components/forms/TextField.js';
import { displayNameSchema } from '../../domain/validation/index.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

export function NameSheet({ displayName, onClose }) {
  const { api, account } = useRuntime();
  const form = useValidatedForm({ schema: displayNameSchema, defaultValues: { displayName } });

  async function saveName(body) {
    await account.setUser(await api.request({ method: 'PATCH', path: '/me', body }));
    onClose();
  }

  return (
    <FormSheet
      title="Your name"
      message="Teammates see it beside what you do."
      form={form}
      onSave={saveName}
    >
      <TextField
        name="displayName"
        label="Your name"
        isLabelHidden
        kind="name"
        autoComplete="name"
      />
    </FormSheet>
  );
}
