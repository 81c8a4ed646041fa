import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Crown from 'lucide-react-native/icons/crown';
import Layers from 'lucide-react-native/icons/layers';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { isListeningPart, isToeicPart } from '../../services/practice/exams';
import { usePartNames } from '../practice/usePartNames';
import type { Slide } from './BannerSlide';

/** Returns the carousel's slides: practice, then due cards, unfinished reading and Premium when they apply. */
export function useBannerSlides({
  openAttempt,
  dueCardCount,
  reading,
}: Schemas['Home']): Slide[] {
  const { t } = useTranslation('home');
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const { targetExam, isPremium } = useCurrentUser();
  const { getPartName } = usePartNames();

  function createAttemptSlide({
    id,
    exam,
    part = '',
    isTimed,
    answeredCount,
    total,
  }: Schemas['HomeAttempt']): Slide {
    const setTitle = part ? getPartName(part) : t('slides.practiceSet');
    const setArtwork = isListeningPart(part) ? 'listening' : Target;
    return {
      key: 'practice',
      title: isTimed ? t('slides.timedExam') : setTitle,
      subtitle: t('slides.attemptProgress', {
        exam: isToeicPart(part) ? t('slides.toeicPart', { part }) : exam,
        answeredCount,
        total,
      }),
      actionLabel: t('slides.resume'),
      artwork: isTimed ? Timer : setArtwork,
      progress: answeredCount / total,
      onPress: () => navigation.navigate('Attempt', { attemptId: id }),
    };
  }

  const slides: Slide[] = [
    openAttempt
      ? createAttemptSlide(openAttempt)
      : {
          key: 'practice',
          title: t('slides.startTitle'),
          subtitle: t(`slides.startSubtitle.${targetExam}`),
          actionLabel: t('slides.start'),
          artwork: targetExam === 'TOEIC' ? 'listening' : Target,
          onPress: () => navigation.navigate('Practice'),
        },
  ];
  if (dueCardCount > 0) {
    slides.push({
      key: 'cards',
      tint: 'tintStudy',
      title: t('slides.dueCards', { count: dueCardCount }),
      subtitle: t('slides.dueCardsSubtitle'),
      actionLabel: t('slides.review'),
      artwork: Layers,
      onPress: () => navigation.navigate('Flashcards', {}),
    });
  }
  if (reading) {
    slides.push({
      key: 'reading',
      tint: 'tintJobs',
      title: reading.title,
      subtitle: t('slides.readingProgress', {
        subjectName: reading.subjectName,
        percent: Math.round(reading.progress * 100),
      }),
      actionLabel: t('slides.read'),
      artwork: BookOpen,
      progress: reading.progress,
      onPress: () => navigation.navigate('Note', { noteId: reading.noteId }),
    });
  }
  if (!isPremium) {
    slides.push({
      key: 'premium',
      tint: 'tintPractice',
      title: t('slides.premiumTitle'),
      subtitle: t('slides.premiumSubtitle'),
      actionLabel: t('slides.discover'),
      actionIcon: ArrowRight,
      artwork: Crown,
      onPress: () => navigation.navigate('Paywall'),
    });
  }
  return slides;
}
