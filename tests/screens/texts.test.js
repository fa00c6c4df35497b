import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { services } from '../../state/services.js';

configure({ asyncUtilTimeout: 20_000 });

const shows = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);
const pressText = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function openLibrary() {
  await render(<App />);
  await pressText('Texts');
}

test('a bookmark, the Reader and the word sheet', async () => {
  await openLibrary();
  await services.bookmarks.add(100015001, 'The tree');
  await pressText('Bookmarks');
  await pressText('The tree');
  await fireEvent(await screen.findByText('prāhuravyayam'), 'longPress');
  await shows('Open entry');
});

test('the contents of the Ramayana, a sarga and a name', async () => {
  await openLibrary();
  await pressText('Ramayana');
  await pressText('The Book of Childhood');
  await pressLabel(/^Sarga 29,/);
  await shows('Illustration not downloaded');
  await pressText('Вишвамитра');
  await pressText('Open glossary');
  await shows(/Агастья/);
});
