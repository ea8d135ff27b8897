import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
