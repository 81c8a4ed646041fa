import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { AnswerMap, Question } from '../../services/practice/attemptCache';
import { createStyles, sizes, spacing, type ColorName } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';

type CellState = 'answered' | 'blank' | 'correct' | 'wrong';

interface QuestionGridProps {
  questions: Question[];
  answers: AnswerMap;
  currentIndex: number;
  onSelect: (index: number) => void;
}

const TEXT_COLORS: Record<CellState, ColorName> = {
  answered: 'textPrimary',
  blank: 'textSecondary',
  correct: 'success',
  wrong: 'danger',
};

const CELL_GAP = 7;

/** Returns the width at which the most touch-sized cells fill a row of `rowWidth`. */
function getCellWidth(rowWidth: number): number {
  const columnCount = Math.floor(
    (rowWidth + CELL_GAP) / (sizes.touchTarget + CELL_GAP),
  );
  return Math.floor((rowWidth + CELL_GAP) / columnCount) - CELL_GAP;
}

function getCellState(
  { correctIndex }: Question,
  chosenIndex: number | undefined,
): CellState {
  if (chosenIndex === undefined) {
    return 'blank';
  }
  if (correctIndex === undefined) {
    return 'answered';
  }
  return chosenIndex === correctIndex ? 'correct' : 'wrong';
}

/** Every question of an attempt: answered or not while it runs, right or wrong once it has ended. */
export function QuestionGrid({
  questions,
  answers,
  currentIndex,
  onSelect,
}: QuestionGridProps): ReactElement {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const cellWidth = getCellWidth(
    useWindowDimensions().width - 2 * spacing.screen,
  );
  const isReview = questions[0].correctIndex !== undefined;
  const legendStates: (CellState | 'current')[] = isReview
    ? ['correct', 'wrong', 'blank']
    : ['answered', 'current', 'blank'];
  return (
    <Stack>
      <Row wrap gap={spacing.sm}>
        {legendStates.map(state => (
          <Row key={state} gap={6}>
            <View style={[styles.swatch, styles[state]]} />
            <Text variant="caption" color="textSecondary">
              {t(`grid.${state}`)}
            </Text>
          </Row>
        ))}
        <Row gap={2}>
          <Icon icon={Bookmark} size={14} color="warning" fill="warning" />
          <Text variant="caption" color="textSecondary">
            {t('grid.flagged')}
          </Text>
        </Row>
      </Row>
      <Row wrap gap={CELL_GAP}>
        {questions.map((question, index) => {
          const { chosenIndex, isFlagged } = answers[question.id] ?? {};
          const state = getCellState(question, chosenIndex);
          const isCurrent = index === currentIndex;
          const labels = [
            t('grid.cell', { number: index + 1 }),
            t(`grid.${state}`),
            isFlagged && t('grid.flagged'),
          ];
          return (
            // 200 animated pressables would delay the sheet.
            <Pressable
              key={question.id}
              role="button"
              aria-label={labels.filter(Boolean).join(', ')}
              onPress={() => onSelect(index)}
              style={({ pressed }) => [
                styles.cell,
                { width: cellWidth },
                styles[state],
                isCurrent && styles.current,
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="label"
                color={isCurrent ? 'onPrimaryAccent' : TEXT_COLORS[state]}
              >
                {index + 1}
              </Text>
              {isFlagged && (
                <View style={styles.flag}>
                  <Icon
                    icon={Bookmark}
                    size={13}
                    color="warning"
                    fill="warning"
                  />
                </View>
              )}
              {state === 'wrong' && (
                <View style={styles.cross}>
                  <Icon
                    icon={X}
                    size={11}
                    color={isCurrent ? 'onPrimary' : 'danger'}
                  />
                </View>
              )}
            </Pressable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, isDark }) => ({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  answered: {
    backgroundColor: isDark ? colors.accentSubtle : colors.backgroundTop,
  },
  blank: { borderWidth: 1, borderColor: colors.borderStrong },
  correct: { backgroundColor: colors.successSubtle },
  wrong: { backgroundColor: colors.dangerSubtle },
  current: { borderWidth: 0, backgroundColor: colors.primary },
  pressed: { opacity: 0.6 },
  flag: { position: 'absolute', top: -1, right: 4 },
  cross: { position: 'absolute', bottom: 2, alignSelf: 'center' },
}));
