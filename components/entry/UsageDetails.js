import { StyleSheet, View } from 'react-native';
import { useScript, useSpelling } from '../../state/settings.js';
import { featuresInShort, numberInScript } from '../../strings/describe.js';
import { strings } from '../../strings/index.js';
import { colors, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Span from '../common/Span.js';
import ValueBar from '../common/ValueBar.js';

const words = strings.entry.usage;

function Figure({ value, children }) {
  const script = useScript();
  return (
    <View style={shared.row}>
      {children}
      <AppText size="small" color={colors.quiet}>
        {numberInScript(words.number(Math.round(value)), script)}
      </AppText>
    </View>
  );
}

const Heading = ({ children }) => (
  <AppText role="heading" size="small" face="bold" color={colors.navy} style={styles.heading}>
    {children}
  </AppText>
);

/** A word's commonest forms, and the texts that use it most. */
export default function UsageDetails({ usage: { forms, texts } }) {
  const spell = useSpelling();
  const highestRate = Math.max(...texts.map(({ perMillion }) => perMillion));
  return (
    <>
      {forms.length > 0 && <Heading>{words.forms}</Heading>}
      {forms.map(({ form, features, count }, index) => (
        <Figure key={index} value={count}>
          <AppText size="small" tall color={colors.grammar} style={shared.fill}>
            <Span face="bold" color={colors.word}>
              {spell(form)}
            </Span>
            {`  ${featuresInShort(features)}`}
          </AppText>
        </Figure>
      ))}
      {texts.length > 0 && <Heading>{words.texts}</Heading>}
      {texts.map(({ title, perMillion }) => (
        <View key={title}>
          <Figure value={perMillion}>
            <AppText size="small" style={shared.fill}>
              {title}
            </AppText>
          </Figure>
          <ValueBar value={perMillion / highestRate} label={title} style={styles.bar} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.small }, bar: { height: 8 } });
