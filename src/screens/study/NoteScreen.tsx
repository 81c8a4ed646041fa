import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryBoundary } from '../../components/QueryBoundary';
import { NoteArticle } from '../../components/study/NoteArticle';
import { showSaveError } from '../../components/study/showSaveError';
import {
  Button,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { setBookmark, useBookmarks } from '../../hooks/queries/useBookmarks';
import type { ScreenProps } from '../../navigation/types';
import { createNoteQuery } from '../../services/study/queries';

export function NoteScreen({
  navigation,
  route,
}: ScreenProps<'Note'>): ReactElement {
  const { t } = useTranslation('study');
  const { noteId } = route.params;
  const query = useQuery(createNoteQuery(noteId));
  const isBookmarked = useBookmarks().notes.some(({ id }) => id === noteId);
  const note = query.data;
  const { sheetId, deckId } = note ?? {};

  const footer = (sheetId || deckId) && (
    <Row wrap>
      {sheetId && (
        <Button
          variant="tonal"
          icon={FileText}
          label={t('note.openSheet')}
          onPress={() => navigation.push('Note', { noteId: sheetId })}
          style={styles.action}
        />
      )}
      {deckId && (
        <Button
          icon={Layers}
          label={t('note.study')}
          onPress={() => navigation.navigate('Flashcards', { deckId })}
          style={styles.action}
        />
      )}
    </Row>
  );

  return (
    <Screen
      scroll={!note}
      padded={!note}
      footer={footer}
      footerVariant="bar"
      contentStyle={footer ? styles.aboveFooter : undefined}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          right={
            note && (
              <IconButton
                icon={Bookmark}
                fill={isBookmarked ? 'accent' : undefined}
                label={t(
                  isBookmarked ? 'note.removeBookmark' : 'note.addBookmark',
                )}
                onPress={() =>
                  setBookmark(note, !isBookmarked).catch(showSaveError)
                }
              />
            )
          }
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList variant="text" />}>
        {loadedNote => <NoteArticle key={loadedNote.id} note={loadedNote} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  aboveFooter: { paddingBottom: 0 },
});
