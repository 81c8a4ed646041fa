import { useNavigation } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCvConflicts, useCvs } from '../../hooks/queries/useCvs';
import type { AppNavigation } from '../../navigation/types';
import type { LocalCv } from '../../services/cv/cvContent';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, Screen, ScreenHeader, SkeletonList } from '../ui';
import { CvConflictScreen } from './CvConflictScreen';

interface CvBoundaryProps {
  cvId: string;
  /** Keeps giving `children` the first version shown, so that a form stays open whatever happens elsewhere. */
  isSnapshot?: boolean;
  children(cv: LocalCv): ReactElement;
}

/** Renders `children` with a CV, or else the screen that says why it cannot be edited. */
export function CvBoundary({
  cvId,
  isSnapshot = false,
  children,
}: CvBoundaryProps): ReactElement {
  const { t } = useTranslation('cv');
  const navigation = useNavigation<AppNavigation>();
  const query = useCvs();
  const conflict = useCvConflicts().find(candidate => candidate.cvId === cvId);
  const cv = query.data?.find(({ id }) => id === cvId);
  const [snapshot, setSnapshot] = useState<LocalCv>();

  if (snapshot) {
    return children(snapshot);
  }
  if (conflict && query.data) {
    return <CvConflictScreen conflict={conflict} storedCv={cv} />;
  }
  if (cv) {
    if (isSnapshot) {
      setSnapshot(cv);
    }
    return children(cv);
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <QueryBoundary query={query}>
        {query.isFetching ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon={FileQuestionMark}
            tint="tintCv"
            title={t('editor.missingTitle')}
            message={t('editor.missingMessage')}
            actionLabel={t('editor.openList')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Cv' })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
