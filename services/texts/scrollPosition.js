// A reading position is a passage and an offset that does not depend on the font size:
//   0 to 1   the top of the screen is that share of the way through the passage
//   1 to 2   the same for the passage's open commentary
//   -1 to 0  the passage begins just below the top, by that share of LEAD
// A block is a passage or its commentary as laid out: { passageId, isCommentary, top, height }.

/** A passage is the current one once it begins within this many points of the top. */
const LEAD = 80;

export const isInCommentary = ({ offset }) => offset >= 1;

/** The position at a scroll offset, given the blocks in order. */
export function positionAt(blocks, scrollY) {
  const isReached = ({ top, isCommentary }) => top <= scrollY + (isCommentary ? 0 : LEAD);
  const { passageId, isCommentary, top, height } = blocks.findLast(isReached) ?? blocks[0];
  if (scrollY < top) return { passageId, offset: Math.max(-1, (scrollY - top) / LEAD) };
  return { passageId, offset: Number(isCommentary) + Math.min(scrollY - top, height - 1) / height };
}

/** The scroll offset of a position. If its commentary has been closed, the passage's beginning. */
export function scrollYOf(blocks, { passageId, offset }) {
  const [passage, commentary] = blocks.filter((block) => block.passageId === passageId);
  if (offset < 0) return passage.top + offset * LEAD;
  if (offset < 1) return passage.top + offset * passage.height;
  return commentary ? commentary.top + (offset - 1) * commentary.height : passage.top;
}
