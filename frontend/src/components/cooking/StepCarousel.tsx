import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

const SWIPE_ACTIVATION_DISTANCE = 12;
const SLIDE_ANIMATION = { type: 'timing', duration: 250 } as const;
const RENDERED_PAGE_COUNT = 3;

interface StepCarouselProps {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Leaves vertical drags to the page's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  const range: [number, number] = [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE];
  gesture.activeOffsetX(range).failOffsetY(range);
}

/** A controlled pager: it follows pageIndex and reports swipes through onPageChange. */
export function StepCarousel({ pageCount, pageIndex, onPageChange, renderPage }: StepCarouselProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const { width } = useWindowDimensions();
  // Pages keep their first height unless the carousel has a numeric one, and the timer tray changes the height.
  const [height, setHeight] = useState<number>();
  const [initialIndex] = useState(pageIndex);
  const pageIndexes = useMemo(() => Array.from({ length: pageCount }, (_, index) => index), [pageCount]);

  useEffect(() => {
    const carousel = carouselRef.current;
    if (carousel?.getCurrentIndex() !== pageIndex) carousel?.scrollTo({ index: pageIndex, animated: true });
  }, [pageIndex]);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.fill}>
      <Carousel
        ref={carouselRef}
        data={pageIndexes}
        defaultIndex={initialIndex}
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
