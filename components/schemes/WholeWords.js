import AppText from '../common/AppText.js';
import { widestEms } from './textWidth.js';
import { useCardEms } from './useCardEms.js';

const LARGEST_FIRST = ['word', 'heading', 'title', 'body', 'small', 'tiny'];

/** A title in a card, which takes a smaller size before it breaks a word. */
export default function WholeWords({ size = 'body', children, ...textProps }) {
  const cardEms = useCardEms();
  const ems = widestEms(children.split(' '));
  const sizes = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(size));
  const fitting = sizes.find((name) => ems <= cardEms(name).availableEms) ?? sizes.at(-1);
  return (
    <AppText size={fitting} {...textProps}>
      {children}
    </AppText>
  );
}
