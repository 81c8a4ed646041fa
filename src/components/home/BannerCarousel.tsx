import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/apiTypes';
import { createStyles, spacing } from '../../theme';
import { Row, Stack } from '../ui';
import { BannerSlide } from './BannerSlide';
import { useBannerSlides } from './useBannerSlides';

const SLIDE_GAP = spacing.sm;

export function BannerCarousel({ home }: { home: Schemas['Home'] }) {
  const styles = useStyles();
  const slides = useBannerSlides(home);
  const [activeIndex, setActiveIndex] = useState(0);
  const slideWidth = useWindowDimensions().width - 2 * spacing.screen;
  const interval = slideWidth + SLIDE_GAP;

  return (
    <Stack gap={10}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={interval}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={50}
        onScroll={event =>
          setActiveIndex(
            Math.round(event.nativeEvent.contentOffset.x / interval),
          )
        }
        style={styles.scroller}
        contentContainerStyle={styles.track}
      >
        {slides.map(slide => (
          <BannerSlide key={slide.key} slide={slide} width={slideWidth} />
        ))}
      </ScrollView>
      {slides.length > 1 && (
        <Row aria-hidden gap={spacing.xxs} justify="center">
          {slides.map(({ key }, index) => (
            <View
              key={key}
              style={[styles.dot, index === activeIndex && styles.activeDot]}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  scroller: { marginHorizontal: -spacing.screen },
  track: { gap: SLIDE_GAP, paddingHorizontal: spacing.screen },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  activeDot: { width: 16, backgroundColor: colors.textPrimary, opacity: 1 },
}));
