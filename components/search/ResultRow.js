import { memo } from 'react';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { useScript } from '../../state/settings.js';
import { featuresInShort, lemmaName } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import HeadwordRow from '../words/HeadwordRow.js';

/** A search result. One found by an inflected form says which form it is. */
function ResultRow({ result: { headword, form }, onOpen }) {
  const script = useScript();
  const note =
    form &&
    strings.search.formOf(
      keyToScript(form.key, script),
      featuresInShort(form.features, form.variants),
      lemmaName(headword, script),
    );
  return <HeadwordRow headword={headword} note={note} onPress={() => onOpen(headword.id)} />;
}

export default memo(ResultRow);
