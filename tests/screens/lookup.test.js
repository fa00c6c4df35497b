import { fireEvent, screen } from '@testing-library/react-native';
import { services } from '../../state/services.js';
import { openTab, pressLabel, pressText, shows, type } from './user.js';

test("Search, Entry and a word's declension", async () => {
  await openTab('Dictionary');
  await type('Search the dictionary', 'धर्म');
  await fireEvent.press((await screen.findAllByTestId('headword-row'))[0]);
  await shows('Monier-Williams');
  await pressLabel('Declension');
  await shows(/rmeṇa$/);
});

test('Analyzer', async () => {
  await openTab('Analyzer');
  await type('Word or phrase to analyze', "rāmo'pi");
  await pressLabel('Analyze');
  await shows('masculine, singular, nominative');
  await shows('indeclinable');
});

test('Basics', async () => {
  await openTab('Basics');
  await shows('68 schemes');
});

for (const [name, text] of Object.entries({
  Favourites: 'No favourites yet',
  Volumes: 'Böhtlingk-Roth',
  Settings: 'Display script',
  About: 'Privacy',
})) {
  test(name, async () => {
    await openTab('More');
    await pressText(name);
    await shows(text);
  });
}

test('a screen that crashes shows a way back', async () => {
  await openTab('Analyzer');
  jest.spyOn(services.analyzer, 'analyze').mockResolvedValue({ tokens: [{}] });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await type('Word or phrase to analyze', 'api');
  await pressLabel('Analyze');
  await shows('Something went wrong on this screen');
  log.mockRestore();
  await pressLabel('Retry');
  await shows('Type or paste a word, a phrase or a verse');
});
