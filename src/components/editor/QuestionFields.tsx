import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createEmptyPrompt,
  getPartLayout,
  isGroupedPart,
  type QuestionValues,
} from '../../services/editor/questionForm';
import { MAX_LENGTHS } from '../../services/editor/schemas';
import { spacing } from '../../theme';
import {
  Button,
  confirm,
  FormSelectField,
  FormSwitch,
  FormTextField,
  Stack,
} from '../ui';
import { MediaField } from './MediaField';
import { PromptFields } from './PromptFields';
import { usePartOptions } from './usePartOptions';

interface QuestionFieldsProps {
  control: Control<QuestionValues>;
  /** A stored item cannot change between a single question and a group. */
  storedPart?: string;
}

export function QuestionFields({
  control,
  storedPart,
}: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const prompts = useFieldArray({ control, name: 'prompts' });
  const [part, passage, transcript, imageUrl, recordingUrl] = useWatch({
    control,
    name: ['part', 'passage', 'transcript', 'imageUrl', 'recordingUrl'],
  });
  const { fields, maxCount } = getPartLayout(part);
  const partOptions = usePartOptions().filter(
    ({ value }) =>
      !storedPart || isGroupedPart(value) === isGroupedPart(storedPart),
  );
  const promptCount = prompts.fields.length;

  async function removePrompt(index: number): Promise<void> {
    const isConfirmed = await confirm({
      title: t('question.removeTitle', { number: index + 1 }),
      message: t('question.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      prompts.remove(index);
    }
  }

  // A filled field stays visible in a part that does not use it, since it is saved.
  return (
    <Stack gap={spacing.lg}>
      <FormSelectField
        control={control}
        name="part"
        label={t('question.part')}
        options={partOptions}
      />
      <FormSwitch
        control={control}
        name="isPublished"
        label={t('question.isPublished')}
        description={t(
          fields.recordingUrl && !recordingUrl
            ? 'question.publishedListeningHint'
            : 'question.publishedHint',
        )}
      />
      {Boolean(fields.transcript || transcript) && (
        <FormTextField
          control={control}
          name="transcript"
          label={t('question.transcript')}
          hint={t('question.transcriptHint')}
          multiline
          maxLength={MAX_LENGTHS.passage}
        />
      )}
      {Boolean(fields.passage || passage) && (
        <FormTextField
          control={control}
          name="passage"
          label={t('question.passage')}
          hint={t('question.passageHint')}
          optional={fields.passage !== 'required'}
          multiline
          maxLength={MAX_LENGTHS.passage}
        />
      )}
      {Boolean(fields.imageUrl || imageUrl) && (
        <MediaField
          control={control}
          name="imageUrl"
          optional={fields.imageUrl !== 'required'}
        />
      )}
      {Boolean(fields.recordingUrl || recordingUrl) && (
        <MediaField control={control} name="recordingUrl" optional />
      )}
      {prompts.fields.map((prompt, index) => (
        <PromptFields
          key={prompt.id}
          control={control}
          index={index}
          part={part}
          isInGroup={maxCount > 1 || promptCount > 1}
          onRemove={promptCount > 1 ? () => removePrompt(index) : undefined}
        />
      ))}
      {promptCount < maxCount && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('question.addPrompt')}
          onPress={() =>
            prompts.append(createEmptyPrompt(), { shouldFocus: false })
          }
        />
      )}
    </Stack>
  );
}
