import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses each button in turn. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}
