import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { services } from '../../state/services.js';

configure({ asyncUtilTimeout: 20_000 });

const shows = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);
const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openTab(name) {
  await render(<App />);
  await press('tab', name);
}

async function openDharma() {
  await openTab('Dictionary');
  await shows('Dictionary');
  await type('Search the dictionary', 'धर्म');
  await fireEvent.press((await screen.findAllByTestId('headword-row'))[0]);
}

test('Search, Entry and the declension of a word', async () => {
  await openDharma();
  await shows('Among the 100 commonest words');
  await shows('Monier-Williams');
});

test('Analyzer', async () => {
  await openTab('Analyzer');
  await type('Word or phrase to analyze', "rāmo'pi");
  await press('button', 'Analyze');
  await shows('masculine, singular, nominative');
  await shows('indeclinable');
});

test('a screen that crashes shows a way back', async () => {
  await openTab('Analyzer');
  jest.spyOn(services.analyzer, 'analyze').mockResolvedValue({ tokens: [{}] });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await type('Word or phrase to analyze', 'api');
  await press('button', 'Analyze');
  await shows('Something went wrong on this screen');
  log.mockRestore();
  await press('button', 'Retry');
  await shows('Type or paste a word, a phrase or a verse');
});
