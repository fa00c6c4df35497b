import { fireEvent, screen } from '@testing-library/react-native';
import manifest from '../../generated/content.json';
import { services } from '../../state/services.js';
import { openTab, pressLabel, pressText, shows } from './user.js';

const testWithSources = manifest.starter ? test.skip : test;

testWithSources('a bookmark, the Reader and the word sheet', async () => {
  await openTab('Texts');
  await services.bookmarks.add(100015001, 'The tree');
  await pressText('Bookmarks');
  await pressText('The tree');
  await fireEvent(await screen.findByText('prāhuravyayam'), 'longPress');
  await shows('Open entry');
});

testWithSources('the contents of the Ramayana, a sarga and a name', async () => {
  await openTab('Texts');
  await pressText('Ramayana');
  await pressText('The Book of Childhood');
  await pressLabel(/^Sarga 29,/);
  await shows('Illustration not downloaded');
  await pressText('Вишвамитра');
  await pressText('Open glossary');
  await shows(/Агастья/);
});
