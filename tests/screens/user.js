// What a user does on a phone.
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { launch } from '../../state/launch.js';

configure({ asyncUtilTimeout: 20_000 });

export const shows = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);
export const pressText = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
export const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function openTab(name) {
  await launch();
  await render(<App />);
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
