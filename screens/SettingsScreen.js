import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/common/Button.js';
import ConfirmDialog from '../components/common/ConfirmDialog.js';
import Page from '../components/common/Page.js';
import Tile from '../components/common/Tile.js';
import FontSizeStepper from '../components/more/FontSizeStepper.js';
import Section from '../components/more/Section.js';
import { keyToScript } from '../sanskrit/transliterate.js';
import { SCRIPTS } from '../services/settings.js';
import { clearHistory } from '../state/history.js';
import { changeSetting, useScript } from '../state/settings.js';
import { showToast } from '../state/toast.js';
import { strings } from '../strings/index.js';
import { shared } from '../theme.js';

const SAMPLE_KEY = 'saMskftam';
const words = strings.more.settings;

async function clearAndTell() {
  if (await clearHistory()) showToast(words.historyCleared);
}

// Font size comes first: with nothing above it to grow, its buttons stay under the finger.
export default function SettingsScreen() {
  const current = useScript();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Page>
      <Section title={words.fontSize}>
        <FontSizeStepper />
      </Section>
      <Section title={words.script}>
        <View role="radiogroup" aria-label={words.script} style={shared.wrap}>
          {SCRIPTS.map((script) => (
            <Tile
              key={script}
              role="radio"
              label={strings.common.scripts[script]}
              detail={keyToScript(SAMPLE_KEY, script)}
              selected={script === current}
              onPress={() => changeSetting('script', script)}
              style={styles.script}
            />
          ))}
        </View>
      </Section>
      <Button icon="time-outline" label={words.clearHistory} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`${words.clearHistory}?`}
          message={words.clearHistoryHint}
          confirmLabel={strings.common.clear}
          onConfirm={clearAndTell}
          onClose={() => setConfirming(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  script: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center' },
});
