import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { positionAt, scrollYOf } from '../../services/texts/scrollPosition.js';
import { savePosition } from '../../state/reading.js';

const SCROLL_STOP_MS = 200;

/** Saves when the scrolling stops, and at once when the app or the screen is left. */
function useSaving(positionRef) {
  const timer = useRef(null);

  const saveNow = useCallback(() => {
    if (timer.current === null) return;
    clearTimeout(timer.current);
    timer.current = null;
    savePosition(positionRef.current);
  }, [positionRef]);

  const saveSoon = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(saveNow, SCROLL_STOP_MS);
  }, [saveNow]);

  useEffect(() => {
    saveSoon();
    const subscription = AppState.addEventListener('change', saveNow);
    return () => {
      subscription.remove();
      saveNow();
    };
  }, [saveNow, saveSoon]);

  return saveSoon;
}

const measured = (nodes) =>
  [...nodes.values()]
    .map((block) => ({ ...block, top: block.node.offsetTop, height: block.node.offsetHeight }))
    .sort((a, b) => a.top - b.top);

/**
 * Keeps a scroll view at a reading position while its content grows or changes size, and follows
 * the user's scrolling. `blockRef(passageId, isCommentary)` is the ref of each direct child that
 * holds a passage or its commentary. `layoutKey` changes with anything that moves them.
 */
export function useReadingPosition(start, layoutKey) {
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);
  const positionRef = useRef(start);
  const blocksRef = useRef([]);
  const isSettling = useRef(false);
  const [nodes] = useState(() => new Map());
  const saveSoon = useSaving(positionRef);

  const blockRef = useCallback(
    (passageId, isCommentary) => (node) => {
      const key = `${passageId} ${isCommentary}`;
      if (node) nodes.set(key, { node, passageId, isCommentary });
      else nodes.delete(key);
    },
    [nodes],
  );

  const restore = useCallback(() => {
    blocksRef.current = measured(nodes);
    const y = scrollYOf(blocksRef.current, positionRef.current);
    const scroll = () => scrollRef.current?.scrollTo({ y, animated: false });
    scroll();
    if (Platform.OS !== 'android') return;
    // Android carries out the scroll before it mounts the new content, and so may stop short.
    isSettling.current = true;
    requestAnimationFrame(() => {
      scroll();
      isSettling.current = false;
    });
  }, [nodes]);

  /** Restores the position if the content is no longer as it was measured, and tells if so. */
  function restoreIfMoved() {
    const { node, top, height } = blocksRef.current.at(-1);
    const hasMoved = Math.abs(node.offsetTop - top) > 1 || Math.abs(node.offsetHeight - height) > 1;
    if (hasMoved) restore();
    return hasMoved;
  }

  useLayoutEffect(() => {
    if (isFocused) restore();
  }, [isFocused, layoutKey, restore]);

  function onScroll({ nativeEvent }) {
    if (!isFocused || isSettling.current || restoreIfMoved()) return;
    const { y } = nativeEvent.contentOffset;
    if (Math.abs(y - scrollYOf(blocksRef.current, positionRef.current)) < 1) return;
    positionRef.current = positionAt(blocksRef.current, y);
    saveSoon();
  }

  const scrollProps = {
    ref: scrollRef,
    onScroll,
    scrollEventThrottle: 100,
    onContentSizeChange: () => isFocused && restoreIfMoved(),
  };
  return { positionRef, blockRef, scrollProps };
}
