import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyFrenchSpacing } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { resolveMediaUrl } from '../../services/media';
import { spacing, type TextVariant } from '../../theme';
import {
  Card,
  HighlightedTitle,
  Markdown,
  RemoteImage,
  RichText,
  Stack,
  Text,
} from '../ui';

interface CardFaceProps {
  card: Schemas['Card'];
}

/** A question's card lists four options after its stem, if it has one. */
const OPTION_COUNT = 4;

function selectVariant(text: string): TextVariant {
  if (text.length <= 36) {
    return 'title';
  }
  return text.length <= 80 ? 'subtitle' : 'headline';
}

function splitFront({ front, sourceQuestionId }: Schemas['Card']): {
  prompt: string;
  options: string[];
} {
  const lines = applyFrenchSpacing(front).split('\n');
  const options = sourceQuestionId ? lines.splice(-OPTION_COUNT) : [];
  return { prompt: lines.join('\n'), options };
}

export function CardFront({ card }: CardFaceProps): ReactElement {
  const { t } = useTranslation('study');
  const { passage, transcript, imageUrl } = card;
  const { prompt, options } = splitFront(card);
  if (options.length === 0) {
    return (
      <RichText text={prompt} variant={selectVariant(prompt)} align="center" />
    );
  }
  return (
    <Stack>
      {imageUrl ? (
        <RemoteImage
          source={{ uri: resolveMediaUrl(imageUrl) }}
          label={t('flashcards.picture')}
        />
      ) : null}
      {transcript || passage ? (
        <Card color="surfaceMuted" padding={spacing.sm} gap={spacing.sm}>
          {transcript ? <Text>{transcript}</Text> : null}
          {passage ? <Markdown text={passage} variant="body" /> : null}
        </Card>
      ) : null}
      {prompt ? <RichText text={prompt} variant="headline" /> : null}
      {options.map(option => (
        <Text key={option} variant="bodySecondary">
          {option}
        </Text>
      ))}
    </Stack>
  );
}

export function CardBack({ card }: CardFaceProps): ReactElement {
  const { prompt } = splitFront(card);
  const [answer, ...details] = applyFrenchSpacing(card.back)
    .split('\n')
    .filter(line => line.trim() !== '');
  // An example stands out above its translation; a lone line is an explanation.
  const hasExample = details.length > 1 && !card.sourceQuestionId;
  return (
    <Stack gap={spacing.md}>
      {prompt ? (
        <RichText
          text={prompt}
          variant="reading"
          weight="medium"
          color="textSecondary"
          align="center"
        />
      ) : null}
      <HighlightedTitle
        text={answer}
        highlight="lastWord"
        variant={selectVariant(answer)}
        align="center"
      />
      {details.length > 0 && (
        <Card color="surfaceMuted" padding={spacing.sm} gap={spacing.xxs}>
          {details.map((line, index) => (
            <RichText
              key={index}
              text={line}
              variant="label"
              align="center"
              {...(hasExample && index === 0
                ? { color: 'textPrimary' }
                : { color: 'textSecondary', weight: 'medium' })}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
