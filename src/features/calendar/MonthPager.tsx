import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { usePagerGesture } from './usePagerGesture';
import { addMonths, countMonthsBetween, type YearMonth } from '../../domain/dates';

/** The share of the window's height that the pager assumes until it has been measured. */
const ESTIMATED_HEIGHT_RATIO = 0.7;

interface PageSize {
  width: number;
  height: number;
}

interface MonthPagerProps {
  yearMonth: YearMonth;
  renderPage: (yearMonth: YearMonth, size: PageSize, isSwiping: boolean) => ReactNode;
  onMonthChange: (yearMonth: YearMonth) => void;
}

/** An endless row of months. The two neighbours of `yearMonth` are mounted only during a swipe. */
export function MonthPager({ yearMonth, renderPage, onMonthChange }: MonthPagerProps) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height * ESTIMATED_HEIGHT_RATIO,
  });
  // Each month keeps its own index from `originMonth`, so finishing a swipe moves no page.
  const [originMonth] = useState(yearMonth);
  const pageIndex = countMonthsBetween(originMonth, yearMonth);
  const { gesture, position, isSwiping } = usePagerGesture({
    pageIndex,
    pageWidth: size.width,
    onPageChange: (nextIndex) => onMonthChange(addMonths(originMonth, nextIndex)),
  });
  const mountedIndexes = isSwiping ? [pageIndex - 1, pageIndex, pageIndex + 1] : [pageIndex];

  function updateSize({ width, height }: PageSize) {
    // A screen that is hidden behind another can report a size of zero.
    if (width > 0) setSize({ width, height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => updateSize(nativeEvent.layout)}>
        {mountedIndexes.map((index) => (
          <SlidingPage
            key={index}
            index={index}
            width={size.width}
            position={position}
            isCurrent={index === pageIndex}
          >
            {renderPage(addMonths(originMonth, index), size, isSwiping)}
          </SlidingPage>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlidingPageProps {
  index: number;
  width: number;
  position: SharedValue<number>;
  isCurrent: boolean;
}

function SlidingPage({ index, width, position, isCurrent, children }: PropsWithChildren<SlidingPageProps>) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute' },
});
