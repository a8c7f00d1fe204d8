import { useRef } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { type AnimatedRef, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

/** A row is scrolled to this share of the window's height, which is clear of the toolbar. */
const TARGET_POSITION = 0.4;

export interface BlockScroll {
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  onListLayout(event: LayoutChangeEvent): void;
  onRowLayout(id: string, event: LayoutChangeEvent): void;
  /** Brings the row that follows these into view. That row need not be laid out yet. */
  scrollPast(ids: string[]): void;
}

export function useBlockScroll(): BlockScroll {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const listTop = useRef(0);
  const rowHeights = useRef(new Map<string, number>());
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();

  return {
    scrollRef,
    onListLayout({ nativeEvent }) {
      listTop.current = nativeEvent.layout.y;
    },
    onRowLayout(id, { nativeEvent }) {
      rowHeights.current.set(id, nativeEvent.layout.height);
    },
    scrollPast(ids) {
      const top = ids.reduce((y, id) => y + (rowHeights.current.get(id) ?? 0), listTop.current);
      scrollRef.current?.scrollTo({ y: Math.max(top - height * TARGET_POSITION, 0), animated });
    },
  };
}
