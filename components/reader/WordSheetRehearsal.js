import { Activity, memo, useCallback } from 'react';
import { services } from '../../state/services.js';
import { useLoaded } from '../../state/useLoaded.js';
import TokenAnalysis from '../analysis/TokenAnalysis.js';
import Drawer from '../common/Drawer.js';

// Long enough for the section to be drawn first.
const DELAY_MS = 400;

/**
 * Analyses a verse's first word and renders it out of sight, so that the first long press does not
 * wait for the analyzer's and the sheet's code to load.
 */
function WordSheetRehearsal({ verse: { id, sanskrit } }) {
  const analyze = useCallback(
    () => services.texts.analyzeWord({ text: sanskrit, start: 0, verseId: id }),
    [id, sanskrit],
  );
  const { data: token } = useLoaded(analyze, null, DELAY_MS);
  if (!token) return null;
  return (
    <Activity mode="hidden">
      <Drawer>
        <TokenAnalysis token={token} hasEntryButtons />
      </Drawer>
    </Activity>
  );
}

export default memo(WordSheetRehearsal);
