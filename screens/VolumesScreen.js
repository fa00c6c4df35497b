import Page from '../components/common/Page.js';
import VolumeBlock from '../components/downloads/VolumeBlock.js';
import { DICTIONARIES } from '../services/dictionaries.js';

export default function VolumesScreen() {
  return (
    <Page>
      {DICTIONARIES.map((dictionary) => (
        <VolumeBlock key={dictionary.id} dictionary={dictionary} />
      ))}
    </Page>
  );
}
