import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CvCard } from '../../components/cv/CvCard';
import { reportCvError } from '../../components/cv/reportCvError';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Badge,
  EmptyState,
  IconButton,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { useCvConflicts, useCvs } from '../../hooks/queries/useCvs';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../navigation/types';
import { createCvContent, findUnusedTitle } from '../../services/cv/cvContent';
import { createCv } from '../../services/cv/cvWrites';
import { spacing } from '../../theme';

export function CvListScreen({
  navigation,
}: TabScreenProps<'Cv'>): ReactElement {
  const { t } = useTranslation('cv');
  const user = useCurrentUser();
  const query = useCvs();
  const cvs = query.data ?? [];
  const conflicts = useCvConflicts();
  const openCv = (cvId: string): void =>
    navigation.navigate('CvEditor', { cvId });
  const creation = useMutation({
    mutationFn: () =>
      createCv(
        createCvContent(user, findUnusedTitle(t('list.defaultTitle'), cvs)),
      ),
    onSuccess: openCv,
    onError: reportCvError,
  });

  return (
    <Screen
      gap={spacing.sm}
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          largeTitle={t('list.title')}
          right={
            cvs.length > 0 && (
              <IconButton
                variant="primary"
                icon={Plus}
                label={t('list.create')}
                loading={creation.isPending}
                onPress={() => creation.mutate()}
              />
            )
          }
        />
      }
    >
      {conflicts.map(({ cvId, content }) => (
        <Notice
          key={cvId}
          tone="accent"
          title={content.title}
          message={t('conflict.notice')}
          actionLabel={t('conflict.open')}
          onAction={() => openCv(cvId)}
        />
      ))}
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList variant="cards" count={3} />}
      >
        {cvs.length > 0 ? (
          cvs.map(cv => (
            <CvCard key={cv.id} cv={cv} onPress={() => openCv(cv.id)} />
          ))
        ) : (
          <EmptyState
            illustration="emptyCv"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('list.emptyAction')}
            actionIcon={Plus}
            actionLoading={creation.isPending}
            onAction={() => creation.mutate()}
          >
            <Row wrap justify="center">
              <Badge icon={LayoutTemplate} label={t('list.templateCount')} />
              <Badge icon={FileDown} label={t('list.pdfExport')} />
            </Row>
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
