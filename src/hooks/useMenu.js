import { useSheets } from './useSheets.js';

/**
 * Returns openMenu({ title, message?, actions }). An action is { label, icon, onPress,
 * description?, isDestructive? } or false; its onPress runs after the sheet has closed.
 */
export function useMenu() {
  const { chooseOption } = useSheets();

  return async function openMenu({ actions, ...sheetProps }) {
    const options = actions.filter(Boolean).map((action, index) => ({ ...action, value: index }));
    const selectedIndex = await chooseOption({ ...sheetProps, options });
    await options[selectedIndex]?.onPress();
  };
}
