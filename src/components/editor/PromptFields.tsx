import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionValues } from '../../services/editor/questionForm';
import { MAX_LENGTHS } from '../../services/editor/schemas';
import { OPTION_LETTERS } from '../../services/practice/exams';
import { spacing } from '../../theme';
import { Divider, FormChips, FormTextField, SectionHeader, Stack } from '../ui';

interface PromptFieldsProps {
  control: Control<QuestionValues>;
  index: number;
  part: string;
  isInGroup: boolean;
  onRemove?: () => void;
}

export function PromptFields({
  control,
  index,
  part,
  isInGroup,
  onRemove,
}: PromptFieldsProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Stack gap={spacing.md}>
      {isInGroup && (
        <>
          <Divider />
          <SectionHeader
            title={t('question.number', { number: index + 1 })}
            actionLabel={onRemove && t('common:actions.remove')}
            actionIcon={X}
            onAction={onRemove}
          />
        </>
      )}
      <FormTextField
        control={control}
        name={`prompts.${index}.stem`}
        label={t('question.stem')}
        hint={part === '5' ? t('question.stemHint') : undefined}
        optional={part === '1'}
        multiline
        minLineCount={2}
        maxLength={MAX_LENGTHS.stem}
      />
      {OPTION_LETTERS.map((letter, optionIndex) => (
        <FormTextField
          key={letter}
          control={control}
          name={`prompts.${index}.options.${optionIndex}`}
          label={t('question.option', { letter })}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          minLineCount={1}
        />
      ))}
      <FormChips
        control={control}
        name={`prompts.${index}.correctIndex`}
        label={t('question.correct')}
        options={OPTION_LETTERS.map((label, value) => ({ label, value }))}
      />
      <FormTextField
        control={control}
        name={`prompts.${index}.explanation`}
        label={t('question.explanation')}
        hint={t('question.explanationHint')}
        multiline
        minLineCount={3}
        maxLength={MAX_LENGTHS.explanation}
      />
      <FormChips
        control={control}
        name={`prompts.${index}.difficulty`}
        label={t('question.difficulty')}
        options={[
          { value: 1, label: t('question.easy') },
          { value: 2, label: t('question.medium') },
          { value: 3, label: t('question.hard') },
        ]}
      />
    </Stack>
  );
}
