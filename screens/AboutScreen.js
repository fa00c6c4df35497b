import Constants from 'expo-constants';
import { View } from 'react-native';
import AppText from '../components/common/AppText.js';
import MarkdownText from '../components/common/MarkdownText.js';
import Page from '../components/common/Page.js';
import Section from '../components/more/Section.js';
import sources from '../content/sources.json';
import { strings } from '../strings/index.js';
import { colors } from '../theme.js';

const words = strings.more.about;

export default function AboutScreen() {
  return (
    <Page>
      <Section title={`${strings.common.appName} ${Constants.expoConfig?.version ?? ''}`}>
        <AppText>{words.summary}</AppText>
      </Section>
      {words.sections.map(({ title, text }) => (
        <Section key={title} title={title}>
          <MarkdownText>{text}</MarkdownText>
        </Section>
      ))}
      <Section title={words.sources}>
        {sources.map(({ id, credit, licence, repo }) => (
          <View key={id} testID="source">
            <AppText selectable>{credit}</AppText>
            <AppText selectable size="small" color={colors.grammar}>
              {licence}
            </AppText>
            <AppText selectable size="small" color={colors.quiet}>
              {`github.com/${repo}`}
            </AppText>
          </View>
        ))}
      </Section>
    </Page>
  );
}
