import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme.js';
import CommentaryCard from './CommentaryCard.js';
import PassageCard from './PassageCard.js';

/**
 * A passage and its open commentary, as two blocks that the reading position is measured in.
 * `word` is the selected word, if it is here; children stand above the passage.
 */
function Passage({ passage, word, isCommentaryOpen, blockRef, onToggle, onOpen, children }) {
  return (
    <>
      <View ref={blockRef(passage.id, false)} collapsable={false} style={styles.block}>
        {children}
        <PassageCard
          passage={passage}
          selectedStart={word?.isCommentary ? undefined : word?.start}
          isCommentaryOpen={isCommentaryOpen}
          onToggle={() => onToggle(passage.id)}
          onOpen={onOpen}
        />
      </View>
      {isCommentaryOpen && passage.commentary && (
        <View ref={blockRef(passage.id, true)} collapsable={false} style={styles.block}>
          <CommentaryCard
            passage={passage}
            selectedStart={word?.isCommentary ? word.start : undefined}
            onOpen={onOpen}
          />
        </View>
      )}
    </>
  );
}

export default memo(Passage);

const styles = StyleSheet.create({ block: { paddingTop: space.gap, gap: space.gap } });
