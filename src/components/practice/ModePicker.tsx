import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Schemas } from '../../services/apiTypes';
import { EXAM_FORMATS, SET_SIZES } from '../../services/practice/exams';
import { useFormat } from '../../utils/format';
import { Chip, ChoiceCard, Row, Text } from '../ui';

/** Below this screen width, in points at the normal text size, the two mode cards are stacked. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

interface ModePickerProps {
  request: Schemas['AttemptRequest'];
  onChangeMode: (mode: Schemas['AttemptMode']) => void;
  onChangeQuestionCount: (questionCount: number) => void;
}

export function ModePicker({
  request: { exam, mode, questionCount },
  onChangeMode,
  onChangeQuestionCount,
}: ModePickerProps): ReactElement {
  const { t } = useTranslation('practice');
  const { formatDuration } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const cardStyle =
    width / fontScale < MIN_SIDE_BY_SIDE_WIDTH ? styles.fullWidth : styles.fill;
  const formats = EXAM_FORMATS[exam].map(format => ({
    value: format.questionCount,
    label: formatDuration(format.minutes * 60),
  }));
  const options =
    mode === 'timed'
      ? formats
      : SET_SIZES.map(value => ({ value, label: String(value) }));
  const sizeLabel = t(
    mode === 'timed' ? 'picker.duration' : 'picker.questions',
  );
  return (
    <>
      <Row wrap role="radiogroup" align="stretch">
        <ChoiceCard
          title={t('picker.practice')}
          subtitle={t('picker.practiceHint')}
          selected={mode === 'practice'}
          onPress={() => onChangeMode('practice')}
          style={cardStyle}
        />
        <ChoiceCard
          title={t('picker.timed')}
          subtitle={formats
            .map(({ label }) => label)
            .join(` ${t('picker.or')} `)}
          selected={mode === 'timed'}
          onPress={() => onChangeMode('timed')}
          style={cardStyle}
        />
      </Row>
      <Row role="radiogroup" aria-label={sizeLabel}>
        <Text variant="label" style={styles.fill}>
          {sizeLabel}
        </Text>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === questionCount}
            onPress={() => onChangeQuestionCount(value)}
            style={styles.chip}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  chip: { minWidth: 64 },
});
