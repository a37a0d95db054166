import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_ACTIVATION_RANGE: [number, number] = [-12, 12];
const SLIDE_ANIMATION = { type: 'timing', duration: 250 } as const;
const RENDERED_PAGE_COUNT = 3;

interface StepCarouselProps {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** A controlled pager: it follows pageIndex and reports swipes through onPageChange. */
export function StepCarousel({ pageCount, pageIndex, onPageChange, renderPage }: StepCarouselProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const { width } = useWindowDimensions();
  // Pages keep their first height unless the carousel has a numeric one, and the timer tray changes the height.
  const [height, setHeight] = useState<number>();
  const [initialIndex] = useState(pageIndex);
  const scrollOffset = useSharedValue(-initialIndex * width);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);

  useEffect(() => carouselRef.current?.scrollTo({ index: pageIndex, animated: true }), [pageIndex]);

  /** Carousel returns to the same page after any drag that ends without velocity, however long the drag is. */
  function completeLongDrag({ translationX }: { translationX: number }): void {
    'worklet';
    const targetIndex = pageIndex - Math.sign(translationX);
    if (Math.abs(translationX) <= width / 2 || targetIndex < 0 || targetIndex >= pageCount) return;
    scrollOffset.set(withTiming(-targetIndex * width, SLIDE_ANIMATION));
    scheduleOnRN(onPageChange, targetIndex);
  }

  function configurePanGesture(gesture: CarouselPanGesture): void {
    // failOffsetY leaves vertical drags to the page's scroll view.
    gesture.activeOffsetX(SWIPE_ACTIVATION_RANGE).failOffsetY(SWIPE_ACTIVATION_RANGE).onEnd(completeLongDrag);
  }

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.fill}>
      <Carousel
        ref={carouselRef}
        data={pageIndexes}
        defaultIndex={initialIndex}
        scrollOffsetValue={scrollOffset}
        loop={false}
        animation={SLIDE_ANIMATION}
        renderWindowSize={RENDERED_PAGE_COUNT}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={onPageChange}
        renderItem={({ item }) => <View style={styles.fill}>{renderPage(item)}</View>}
        style={{ width, height: height ?? '100%' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
