import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/queries/useAttempt';
import type { AppNavigation } from '../../navigation/types';
import type { Attempt } from '../../services/practice/attemptCache';
import { QueryBoundary } from '../QueryBoundary';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '../ui';

interface AttemptBoundaryProps {
  attemptId: string;
  children: (attempt: Attempt) => ReactElement;
}

/** Renders `children` with an attempt that has questions, and else its loading, error, offline or empty screen. */
export function AttemptBoundary({
  attemptId,
  children,
}: AttemptBoundaryProps): ReactNode {
  const { t } = useTranslation('practice');
  const navigation = useNavigation<AppNavigation>();
  const query = useAttempt(attemptId);
  if (query.data?.questions.length) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />}>
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={72} />
            <SkeletonList count={4} />
          </>
        }
      >
        <EmptyState
          icon={Target}
          tint="tintPractice"
          title={t('released.title')}
          message={t('released.message')}
          actionLabel={t('result.newSet')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Practice' })}
        />
      </QueryBoundary>
    </Screen>
  );
}
