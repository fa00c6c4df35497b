import Markdown from 'react-native-markdown-display';
import { colors, space } from '../../theme.js';
import AppText from './AppText.js';
import Span from './Span.js';

const within = (parents, ...types) => parents.some(({ type }) => types.includes(type));

function faceOf(parents) {
  if (within(parents, 'strong', 'heading1', 'heading2', 'heading3')) return 'bold';
  return within(parents, 'em') ? 'italic' : 'regular';
}

// The library lays out blocks; text goes through our own components for its fonts and size.
const RULES = {
  textgroup: (node, children) => (
    <AppText key={node.key} selectable style={STYLES.textgroup}>
      {children}
    </AppText>
  ),
  text: (node, children, parents) => (
    <Span
      key={node.key}
      face={faceOf(parents)}
      color={within(parents, 'em') ? colors.accentSmall : undefined}
    >
      {node.content}
    </Span>
  ),
  softbreak: () => ' ',
};

const STYLES = {
  body: { gap: space.gap },
  paragraph: { marginTop: 0, marginBottom: 0 },
  textgroup: { flexShrink: 1 },
  strong: { fontWeight: 'normal' },
  em: { fontStyle: 'normal' },
};

export default function MarkdownText({ children }) {
  return (
    <Markdown rules={RULES} style={STYLES}>
      {children}
    </Markdown>
  );
}
