import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScript } from '../../state/settings.js';
import { glossOf, numberInScript, wordLabel } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Tile from '../common/Tile.js';
import Touchable from '../common/Touchable.js';
import UsageDetails from './UsageDetails.js';

const words = strings.entry.usage;
const BANDS = [100, 500, 1000, 3000, 10000];

function bandOf({ rank }) {
  if (!rank) return words.notAttested;
  const limit = BANDS.find((band) => rank <= band);
  return limit ? words.band(limit) : words.rare;
}

const verbLine = ({ classes, voices }) =>
  [
    classes.length > 0 && words.verbClass(classes),
    voices.map((voice) => strings.grammar.terms[voice][0]).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');

/** The uses of this spelling by part of speech and gender; homonyms without any come last. */
function sharesOf({ headword, homonyms, usage }) {
  const spelledAlike = new Map([headword, ...homonyms].map((word) => [word.id, word]));
  const counted = (usage?.shares ?? []).filter(({ headwordId }) => spelledAlike.has(headwordId));
  const uncounted = homonyms.filter(({ id }) => !counted.some((use) => use.headwordId === id));
  return [
    ...counted.map(({ headwordId, gender, share }) => ({
      word: { ...spelledAlike.get(headwordId), gender },
      share,
    })),
    ...uncounted.map((word) => ({ word, share: 0 })),
  ];
}

function Shares({ shares, currentId, onOpenEntry }) {
  const script = useScript();
  const percent = (share) =>
    `${share < 0.005 ? '<' : ''}${numberInScript(Math.max(1, Math.round(share * 100)), script)}%`;
  const labelOf = (word) => wordLabel(word, script, word.pos === 'noun' ? undefined : []);
  const needsMeaning = (word) =>
    !labelOf(word) || shares.filter((other) => labelOf(other.word) === labelOf(word)).length > 1;
  return (
    <View aria-label={words.shares} style={shared.wrap}>
      {shares.map(({ word, share }, index) => (
        <Tile
          key={index}
          role="link"
          label={[
            labelOf(word),
            needsMeaning(word) && glossOf(word).text.split(/[,;]/)[0],
            share > 0 && percent(share),
          ]
            .filter(Boolean)
            .join('  ')}
          selected={word.id === currentId}
          disabled={word.id === currentId}
          onPress={() => onOpenEntry(word.id)}
        />
      ))}
    </View>
  );
}

/** How common a word is and how its uses divide; a tap unfolds its forms and texts. */
export default function UsagePanel({ entry, onOpenEntry }) {
  const script = useScript();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { headword, usage, verb } = entry;
  const shares = sharesOf(entry);
  const conjugation = verb && numberInScript(verbLine(verb), script);
  return (
    <Card testID="usage-panel" style={styles.panel}>
      <Touchable
        disabled={!usage}
        aria-expanded={isUnfolded}
        accessibilityHint={words.details}
        onPress={() => setIsUnfolded(!isUnfolded)}
        style={shared.row}
      >
        <View style={shared.fill}>
          <AppText face="bold" color={colors.navy}>
            {numberInScript(bandOf(headword), script)}
          </AppText>
          {headword.count > 0 && (
            <AppText size="small">
              {numberInScript(words.count(headword.count, headword.rank), script)}
            </AppText>
          )}
        </View>
        {usage && <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} />}
      </Touchable>
      {Boolean(conjugation) && (
        <AppText size="small" face="bold" color={colors.root}>
          {conjugation}
        </AppText>
      )}
      {shares.length > 1 && (
        <Shares shares={shares} currentId={headword.id} onOpenEntry={onOpenEntry} />
      )}
      {isUnfolded && <UsageDetails usage={usage} />}
      <AppText size="tiny" color={colors.quiet}>
        {words.source}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.tight, paddingTop: space.small } });
