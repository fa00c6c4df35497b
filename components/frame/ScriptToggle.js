import { changeSetting, otherScript, useScript } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import HeaderPill from './HeaderPill.js';

const SAMPLES = { devanagari: 'देव', iast: 'IAST' };

/** Shows the script that a tap switches to. */
export default function ScriptToggle() {
  const other = otherScript(useScript());
  return (
    <HeaderPill
      text={SAMPLES[other]}
      label={strings.common.switchScript(strings.common.scripts[other])}
      onPress={() => changeSetting('script', other)}
    />
  );
}
