import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import type { QuestionValues } from '../../services/editor/questionForm';
import { spacing } from '../../theme';
import { QuestionPreview } from '../practice/QuestionPreview';
import { Chip, ChipRow, Stack } from '../ui';

interface QuestionItemPreviewProps {
  control: Control<QuestionValues>;
  stored?: Schemas['QuestionItem'];
}

/** Shows the form's current values as a student sees them, one question at a time. */
export function QuestionItemPreview({
  control,
  stored,
}: QuestionItemPreviewProps): ReactElement {
  const { t } = useTranslation('editor');
  const [index, setIndex] = useState(0);
  const { prompts, recordingUrl, ...material } = useWatch({
    control,
    compute: (values: QuestionValues) => values,
  });
  const synthesizedUrl = stored?.hasRecording ? undefined : stored?.audioUrl;
  const audioUrl = recordingUrl || synthesizedUrl;
  return (
    <Stack gap={spacing.md}>
      {prompts.length > 1 && (
        <ChipRow>
          {prompts.map((_prompt, promptIndex) => (
            <Chip
              key={promptIndex}
              role="radio"
              label={t('question.number', { number: promptIndex + 1 })}
              selected={promptIndex === index}
              onPress={() => setIndex(promptIndex)}
            />
          ))}
        </ChipRow>
      )}
      <QuestionPreview
        key={index}
        question={{
          ...material,
          ...prompts[index],
          audioUrl,
          audioDurationMs:
            audioUrl === stored?.audioUrl ? stored?.audioDurationMs : undefined,
        }}
      />
    </Stack>
  );
}
