import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';
import { Icon, Pressable, RichText, Row, Text } from '../ui';

export type OptionState = 'default' | 'selected' | 'correct' | 'wrong';

interface AnswerOptionProps {
  letter: string;
  text: string;
  /** Hides `text` while the option is only spoken. */
  isLetterOnly: boolean;
  state: OptionState;
  isChosen: boolean;
  /** Absent once the option can no longer be chosen. */
  onPress?: () => void;
}

const STATE_COLORS: Record<
  OptionState,
  Record<'background' | 'border' | 'circle' | 'letter', ColorName>
> = {
  default: {
    background: 'surface',
    border: 'border',
    circle: 'surfaceMuted',
    letter: 'textPrimary',
  },
  selected: {
    background: 'accentSubtle',
    border: 'primary',
    circle: 'primary',
    letter: 'onPrimary',
  },
  correct: {
    background: 'successSubtle',
    border: 'success',
    circle: 'success',
    letter: 'surface',
  },
  wrong: {
    background: 'dangerSubtle',
    border: 'danger',
    circle: 'danger',
    letter: 'surface',
  },
};

export function AnswerOption({
  letter,
  text,
  isLetterOnly,
  state,
  isChosen,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation('practice');
  const { colors } = useTheme();
  const styles = useStyles();
  const tokens = STATE_COLORS[state];
  const verdict =
    state === 'correct' || state === 'wrong'
      ? t(`question.option.${state}`)
      : undefined;
  return (
    <Pressable
      role="radio"
      aria-label={[letter, !isLetterOnly && text, verdict]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChosen}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        isLetterOnly && styles.letterOnly,
        {
          backgroundColor: colors[tokens.background],
          borderColor: colors[tokens.border],
        },
      ]}
    >
      <View style={[styles.circle, { backgroundColor: colors[tokens.circle] }]}>
        <Text variant="label" color={tokens.letter}>
          {letter}
        </Text>
      </View>
      {!isLetterOnly && (
        <RichText text={text} weight="medium" style={styles.text} />
      )}
      {verdict && (
        <Row gap={2}>
          <Text variant="micro" color={tokens.border}>
            {verdict}
          </Text>
          <Icon
            icon={state === 'correct' ? Check : X}
            size={18}
            color={tokens.border}
          />
        </Row>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  letterOnly: { flex: 1, minHeight: 64, justifyContent: 'center' },
  text: { flex: 1 },
}));
