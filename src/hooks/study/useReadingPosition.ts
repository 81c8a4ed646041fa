import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { Schemas } from '../../services/apiTypes';
import { saveReadingPosition } from '../../services/study/readingPosition';

const SAVE_DELAY_MS = 1000;
const FINISHED_THRESHOLD = 0.95;

type ReaderScrollProps = ScrollViewProps & {
  ref: RefObject<ScrollView | null>;
};

/** Returns the props of a scroll view that reopens an unfinished note where it was left, and saves the position. */
export function useReadingPosition(note: Schemas['Note']): ReaderScrollProps {
  const ref = useRef<ScrollView>(null);
  const layout = useRef({ viewHeight: 0, contentHeight: 0, isRestored: false });
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const pendingSave = useRef<() => void>(undefined);

  useEffect(() => () => pendingSave.current?.(), []);

  function restorePosition(change: Partial<typeof layout.current>): void {
    const { viewHeight, contentHeight, isRestored } = Object.assign(
      layout.current,
      change,
    );
    if (viewHeight > 0 && contentHeight > 0 && !isRestored) {
      layout.current.isRestored = true;
      if (note.progress < 1) {
        const y = note.progress * (contentHeight - viewHeight);
        ref.current?.scrollTo({ y, animated: false });
      }
    }
  }

  function scheduleSave(ratio: number): void {
    const progress =
      ratio >= FINISHED_THRESHOLD
        ? 1
        : Math.max(Math.round(ratio * 100) / 100, 0);
    clearTimeout(saveTimer.current);
    pendingSave.current = () => {
      clearTimeout(saveTimer.current);
      pendingSave.current = undefined;
      if (progress !== note.progress) {
        saveReadingPosition(note, progress).catch(console.warn);
      }
    };
    saveTimer.current = setTimeout(pendingSave.current, SAVE_DELAY_MS);
  }

  return {
    ref,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) =>
      restorePosition({ viewHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) =>
      restorePosition({ contentHeight }),
    onScroll: ({ nativeEvent }) => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const scrollRange = contentSize.height - layoutMeasurement.height;
      scheduleSave(scrollRange > 0 ? contentOffset.y / scrollRange : 1);
    },
  };
}
