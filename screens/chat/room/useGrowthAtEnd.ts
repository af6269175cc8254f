import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SLACK = 8;

/** Props for a list that call `follow` when its content changes size, unless the reader has scrolled up from its end. */
export function useGrowthAtEnd(follow: () => void) {
  const place = useRef({ offset: 0, hasLeftEnd: false });

  return {
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }: NativeSyntheticEvent<NativeScrollEvent>) {
      const { offset, hasLeftEnd } = place.current;
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - SLACK;
      place.current = { offset: contentOffset.y, hasLeftEnd: !isAtEnd && (hasLeftEnd || contentOffset.y < offset) };
    },
    onContentSizeChange() {
      if (!place.current.hasLeftEnd) follow();
    },
  };
}
