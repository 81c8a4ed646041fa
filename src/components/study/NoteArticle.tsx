import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReadingPosition } from '../../hooks/study/useReadingPosition';
import { useStoredImageUris } from '../../hooks/study/useStoredImageUris';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { HighlightedTitle, Markdown, Stack, Text } from '../ui';

// Saving the reading position renders the article again; its body is not parsed again.
const NoteBody = memo(Markdown);

export function NoteArticle({ note }: { note: Schemas['Note'] }): ReactElement {
  const { t } = useTranslation('study');
  const { formatDate } = useFormat();
  const scrollProps = useReadingPosition(note);
  const imageUris = useStoredImageUris(note.subjectId);
  return (
    <ScrollView
      {...scrollProps}
      testID="note-article"
      contentContainerStyle={styles.content}
    >
      <Stack gap={spacing.xs}>
        <Text variant="overline" color="textSecondary">
          {note.subjectName} · {t(`note.kind.${note.kind}`)}
        </Text>
        <HighlightedTitle text={note.title} highlight="lastWord" />
        <Text variant="caption" color="textSecondary">
          {t('note.readingTime', { minutes: note.readingMinutes })} ·{' '}
          {t('note.updatedOn', {
            date: formatDate(note.updatedAt, 'dayMonth'),
          })}
        </Text>
      </Stack>
      <NoteBody text={note.bodyMarkdown} imageUris={imageUris} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
});
