import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';

export async function selectTab(name: 'Chats' | 'Hosts' | 'Settings'): Promise<void> {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openNewHostEditor(): Promise<void> {
  await selectTab('Hosts');
  await pressButton('Add host');
}

/** Opens Host Editor and fills it for a computer named "Studio Mac". */
export async function fillNewHost(): Promise<void> {
  await openNewHostEditor();
  await fillField('Name', 'Studio Mac');
  await fillField('Address', 'studio.example');
  await fillField('Username', 'dev');
}

export async function openHost(name: string): Promise<void> {
  await selectTab('Hosts');
  await pressButton(new RegExp(`^${name}, `));
}

export function findHostRow(name: string, status: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, ${status}, `) });
}
