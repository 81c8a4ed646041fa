import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStudySession } from '../../hooks/study/useStudySession';
import type { StudyItem } from '../../services/study/studySession';
import { spacing } from '../../theme';
import {
  IconButton,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../ui';
import { Flashcard } from './Flashcard';
import { RatingPanel } from './RatingPanel';
import { SessionSummaryView } from './SessionSummaryView';

interface StudySessionViewProps {
  items: readonly StudyItem[];
  onStartAnother?(): void;
}

/** Shows the cards one by one, then the summary. */
export function StudySessionView({
  items,
  onStartAnother,
}: StudySessionViewProps): ReactElement {
  const { t } = useTranslation('study');
  const navigation = useNavigation();
  const controls = useStudySession(items);
  const { session, rateCard, undoRating } = controls;
  const { queue, index, completedCount, cardCount } = session;
  // Flips belong to one step of the session, so the next card starts on its front.
  const [flips, setFlips] = useState({ session, count: 0 });
  if (flips.session !== session) {
    setFlips({ session, count: 0 });
  }
  const flipCard = (): void => setFlips({ session, count: flips.count + 1 });
  const item: StudyItem | undefined = queue[index];

  const header = (
    <ScreenHeader
      onClose={navigation.goBack}
      right={
        <IconButton
          icon={Undo2}
          label={t('flashcards.undo')}
          disabled={!session.last}
          onPress={undoRating}
        />
      }
    >
      {item && (
        <Row gap={spacing.sm}>
          <ProgressBar
            value={completedCount / cardCount}
            label={t('flashcards.progressLabel')}
            trackColor="headerTrack"
            style={styles.progress}
          />
          <Text variant="label">
            {t('flashcards.position', {
              position: completedCount + 1,
              total: cardCount,
            })}
          </Text>
        </Row>
      )}
    </ScreenHeader>
  );

  if (!item) {
    return (
      <SessionSummaryView
        header={header}
        controls={controls}
        onStartAnother={onStartAnother}
      />
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <RatingPanel
          schedule={item.schedule}
          isAnswerSeen={flips.count > 0}
          onShowAnswer={flipCard}
          onRate={rateCard}
        />
      }
    >
      <Flashcard
        key={index}
        card={item.card}
        flipCount={flips.count}
        onFlip={flipCard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
