/** A string `name` must match the whole label. `scope` is a page or a locator. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function getButton(scope, name) {
  return getControl(scope, 'button', name);
}

/** Taps each button in turn. */
export async function tapButtons(scope, ...names) {
  for (const name of names) await getButton(scope, name).click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getControl(scope, 'textbox', label).fill(value);
  }
}

export function waitForHeading(page, name) {
  return getControl(page, 'heading', name).waitFor();
}
