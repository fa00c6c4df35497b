import { Activity, memo, useCallback } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { services } from '../../state/services.js';
import { useAfterPaint } from '../../state/useAfterPaint.js';
import { useLoaded } from '../../state/useLoaded.js';
import TokenAnalysis from '../analysis/TokenAnalysis.js';
import Drawer from '../common/Drawer.js';

// Long enough for the section to be drawn first.
const DELAY_MS = 400;

// A browser can run the sheet's effects too. A phone makes no hidden views to attach gestures to.
const MODE = Platform.OS === 'web' ? 'visible' : 'hidden';

/**
 * Analyses a verse's first word and renders it out of sight, so that the first long press does not
 * wait for the analyzer's and the sheet's code to load.
 */
function WordSheetRehearsal({ verse: { id, sanskrit } }) {
  const analyze = useCallback(
    () => services.texts.analyzeWord({ text: sanskrit, start: 0, verseId: id }),
    [id, sanskrit],
  );
  const token = useAfterPaint(useLoaded(analyze, null, DELAY_MS).data);
  if (!token) return null;
  return (
    <Activity mode={MODE}>
      <View style={styles.hidden}>
        <Drawer>
          <TokenAnalysis token={token} hasEntryButtons />
        </Drawer>
      </View>
    </Activity>
  );
}

export default memo(WordSheetRehearsal);

const styles = StyleSheet.create({ hidden: { display: 'none' } });
