import { fireEvent, screen } from '@testing-library/react-native';
import { isStarterContent } from '../../state/downloads.js';
import { services } from '../../state/services.js';
import { openTab, pressLabel, pressText, shows } from './user.js';

const MISPRINT_OF_SARIRA = 116106924651684;

test('a favourite whose headword an update dropped says so, or opens its successor', async () => {
  await openTab('More');
  await services.favourites.add({ id: 1, key: 'piRda' });
  await services.favourites.add({ id: MISPRINT_OF_SARIRA, key: 'sarIra' });
  await pressText('Favourites');
  await shows(isStarterContent ? /Not part of the starter content/ : /No longer a headword/);
  await pressLabel('Remove piṇda from favourites');
  expect(await services.favourites.list()).toHaveLength(1);
  if (isStarterContent) return;
  await fireEvent.press(await screen.findByTestId('headword-row'));
  await shows('Monier-Williams');
  await pressLabel('Remove from favourites');
  await screen.findByLabelText('Add to favourites');
  expect(await services.favourites.list()).toEqual([]);
});
