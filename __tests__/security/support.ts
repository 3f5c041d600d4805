import { screen, userEvent } from '@testing-library/react-native';

export const EVENT_ROW_NAME = /^Firewall event: /;

export function findEventRows(name: RegExp = EVENT_ROW_NAME) {
  return screen.findAllByRole('button', { name });
}

export async function openFirstEvent() {
  const [row] = await findEventRows();
  if (row) await userEvent.press(row);
}
