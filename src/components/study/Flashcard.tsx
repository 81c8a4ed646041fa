import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useDeckLabel } from '../../hooks/study/useDeckLabel';
import type { Schemas } from '../../services/apiTypes';
import { createStyles, durations, spacing } from '../../theme';
import { Badge, Icon, Row, Text } from '../ui';
import { CardBack, CardFront } from './CardFaces';

const TIMING = {
  animationDuration: durations.flip,
  animationTimingFunction: 'ease-out',
} as const;
const FLIP_ANIMATION = {
  ...TIMING,
  animationName: {
    from: { transform: [{ perspective: 1200 }, { rotateY: '-90deg' }] },
    to: { transform: [{ perspective: 1200 }, { rotateY: '0deg' }] },
  },
};
const FADE_ANIMATION = {
  ...TIMING,
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
};

interface FlashcardProps {
  card: Schemas['Card'];
  /** Odd values show the back. */
  flipCount: number;
  onFlip(): void;
}

export function Flashcard({
  card,
  flipCount,
  onFlip,
}: FlashcardProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const { label, tint } = useDeckLabel(card.deckId);
  const isMotionReduced = useReducedMotion();
  const showsBack = flipCount % 2 === 1;
  const animation =
    flipCount === 0 || isMotionReduced ? FADE_ANIMATION : FLIP_ANIMATION;
  return (
    <View style={styles.stack}>
      <View style={[styles.edge, styles.farEdge]} />
      <View style={[styles.edge, styles.nearEdge]} />
      <Animated.View key={flipCount} style={[styles.card, animation]}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <Pressable role="button" onPress={onFlip} style={styles.face}>
            <Row justify="space-between">
              <View style={styles.label}>
                {label ? <Badge label={label} color={tint} /> : null}
              </View>
              <Text variant="overline" color="textSecondary">
                {t(showsBack ? 'flashcards.back' : 'flashcards.front')}
              </Text>
            </Row>
            {showsBack ? <CardBack card={card} /> : <CardFront card={card} />}
            <Row justify="center">
              <Icon icon={RefreshCw} size={14} color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                {t('flashcards.flipHint')}
              </Text>
            </Row>
          </Pressable>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  stack: { flex: 1, marginTop: spacing.xs, paddingBottom: spacing.lg },
  edge: { position: 'absolute', height: 60, borderRadius: radius.sheet },
  farEdge: {
    bottom: 0,
    left: 32,
    right: 32,
    backgroundColor: colors.tintPractice,
  },
  nearEdge: {
    bottom: 10,
    left: 16,
    right: 16,
    backgroundColor: colors.tintStudy,
  },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  scrollContent: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
  label: { flexShrink: 1 },
}));
