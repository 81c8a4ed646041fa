import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import type { ClipOptions } from '../../hooks/practice/useClipPlayback';
import { useDownloadedUri } from '../../hooks/queries/useSetDownloads';
import { resolveMediaUrl } from '../../services/media';
import type { Question } from '../../services/practice/attemptCache';
import {
  hasSpokenOptions,
  OPTION_LETTERS,
} from '../../services/practice/exams';
import { spacing } from '../../theme';
import { Card, Markdown, RemoteImage, RichText, Stack, Text } from '../ui';
import { AnswerOption, type OptionState } from './AnswerOption';
import { ClipPlayer } from './ClipPlayer';
import { Transcript } from './Transcript';

export type QuestionFields = Omit<Question, 'id'>;

interface QuestionBodyProps {
  question: QuestionFields;
  heading: string;
  chosenIndex: number | undefined;
  /** Shows the correct option, the spoken text and the transcript. */
  isRevealed: boolean;
  /** Folds the transcript, which would answer the rest of the group. */
  hasMoreInGroup?: boolean;
  clip?: Omit<ClipOptions, 'url' | 'durationMs'>;
  onChoose?: (index: number) => void;
  onStemLayout?: (event: LayoutChangeEvent) => void;
}

const LONG_STEM_LENGTH = 110;

const Passage = memo(function PassageCard({ text }: { text: string }) {
  return (
    <Card>
      <Markdown text={text} variant="body" />
    </Card>
  );
});

function QuestionImage({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('practice');
  const uri = useDownloadedUri(url) ?? resolveMediaUrl(url);
  return (
    <RemoteImage
      source={{ uri }}
      label={t('question.image')}
      resizeMode="contain"
    />
  );
}

export function QuestionBody({
  question,
  heading,
  chosenIndex,
  isRevealed,
  hasMoreInGroup = false,
  clip,
  onChoose,
  onStemLayout,
}: QuestionBodyProps): ReactElement {
  const { t } = useTranslation('practice');
  const { part, options, audioUrl, imageUrl, passage, transcript } = question;
  const isPrinted = isRevealed || !hasSpokenOptions(part);
  const stem =
    (isPrinted && question.stem) ||
    t(part === '1' ? 'question.photographPrompt' : 'question.responsePrompt');

  function getOptionState(index: number): OptionState {
    if (isRevealed && index === question.correctIndex) {
      return 'correct';
    }
    if (index !== chosenIndex) {
      return 'default';
    }
    return isRevealed ? 'wrong' : 'selected';
  }

  return (
    <Stack gap={spacing.md}>
      <Stack gap={spacing.xs}>
        <Text variant="overline" color="textSecondary">
          {heading}
        </Text>
        {imageUrl ? <QuestionImage url={imageUrl} /> : null}
        {audioUrl ? (
          <ClipPlayer
            key={audioUrl}
            {...clip}
            title={heading}
            url={audioUrl}
            durationMs={question.audioDurationMs}
          />
        ) : null}
        {passage ? <Passage text={passage} /> : null}
      </Stack>
      <RichText
        role="heading"
        onLayout={onStemLayout}
        text={stem}
        variant={
          stem.length > LONG_STEM_LENGTH || passage || stem !== question.stem
            ? 'headline'
            : 'subtitle'
        }
      />
      <Stack role="radiogroup" gap={10} style={!isPrinted && styles.letters}>
        {options.map((text, index) => (
          <AnswerOption
            key={index}
            letter={OPTION_LETTERS[index]}
            text={text}
            isLetterOnly={!isPrinted}
            state={getOptionState(index)}
            isChosen={index === chosenIndex}
            onPress={
              onChoose && !isRevealed ? () => onChoose(index) : undefined
            }
          />
        ))}
      </Stack>
      {isRevealed && transcript && !hasSpokenOptions(part) ? (
        <Transcript
          key={question.stem}
          text={transcript}
          isInitiallyOpen={!hasMoreInGroup}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ letters: { flexDirection: 'row' } });
