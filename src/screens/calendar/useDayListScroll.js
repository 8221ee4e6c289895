import { useCallback, useRef } from 'react';

// The day's heading and its first card.
const VISIBLE_LIST_HEIGHT = 115;

/** On a short screen the grid fills the view, so `revealList` scrolls the day's events into it. */
export function useDayListScroll() {
  const scrollViewRef = useRef(null);
  const layoutRef = useRef({ viewportHeight: 0, listTop: 0, scrollOffset: 0 });

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onLayout({ nativeEvent }) {
        layoutRef.current.viewportHeight = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        layoutRef.current.scrollOffset = nativeEvent.contentOffset.y;
      },
    },
    onGridLayout({ nativeEvent: { layout } }) {
      layoutRef.current.listTop = layout.y + layout.height;
    },
    revealList: useCallback(() => {
      const { viewportHeight, listTop, scrollOffset } = layoutRef.current;
      const y = listTop + VISIBLE_LIST_HEIGHT - viewportHeight;
      if (y > scrollOffset) scrollViewRef.current.scrollTo({ y });
    }, []),
  };
}
