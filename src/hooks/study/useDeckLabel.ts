import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getSubjectAppearance } from '../../components/study/subjectAppearance';
import { decksQuery, subjectsQuery } from '../../services/study/queries';
import type { ColorName } from '../../theme';
import { isMistakesDeck } from '../queries/useMistakeCards';

/** Returns the name and pastel of a deck's subject. It is called for each card, so it fetches only what is missing. */
export function useDeckLabel(deckId: string): {
  label: string | undefined;
  tint: ColorName;
} {
  const { t } = useTranslation('study');
  const { data: decks } = useQuery({ ...decksQuery, refetchOnMount: false });
  const { data: subjects } = useQuery({
    ...subjectsQuery,
    refetchOnMount: false,
  });
  const deck = decks?.find(({ id }) => id === deckId);
  if (deck && isMistakesDeck(deck)) {
    return { label: t('mistakes.name'), tint: 'tintPractice' };
  }
  const subject = subjects?.find(({ id }) => id === deck?.subjectId);
  return { label: subject?.name, tint: getSubjectAppearance(subject).tint };
}
