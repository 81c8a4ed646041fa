import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Badge,
  Card,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  StatRow,
} from '../../components/ui';
import { useEditorOverview } from '../../hooks/queries/useEditorContent';
import { useModerationQueue } from '../../hooks/queries/useModeration';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

export function EditorConsoleScreen({
  navigation,
}: ScreenProps<'EditorConsole'>) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatNumber } = useFormat();
  const overview = useEditorOverview();
  const queue = useModerationQueue(undefined);
  const waitingCount = Object.values(queue.firstPage?.counts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );
  const draftCount = overview.data?.draftQuestionCount ?? 0;

  return (
    <Screen
      gap={spacing.sm}
      onRefresh={() => Promise.all([overview.refetch(), queue.query.refetch()])}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('console.title')}
          right={
            <Badge
              tone="primary"
              icon={ShieldCheck}
              label={t('common:role.editor')}
            />
          }
        />
      }
    >
      <Card>
        <QueryBoundary
          compact
          query={overview}
          skeleton={<Skeleton height={48} />}
        >
          {counts => (
            <StatRow
              stats={[
                {
                  value: formatNumber(counts.publishedQuestionCount),
                  label: t('console.publishedQuestions'),
                },
                {
                  value: formatNumber(counts.noteCount),
                  label: t('console.notes'),
                },
                {
                  value: formatNumber(counts.cardCount),
                  label: t('console.cards'),
                },
              ]}
            />
          )}
        </QueryBoundary>
      </Card>
      <SectionHeader title={t('console.content')} />
      <ListGroup>
        <ListRow
          icon={Target}
          tint="tintPractice"
          title={t('console.questions')}
          subtitle={
            draftCount > 0
              ? t('console.draftCount', { count: draftCount })
              : t('console.questionsHint')
          }
          onPress={() => navigation.navigate('EditorQuestions')}
        />
        <ListRow
          icon={BookOpen}
          tint="tintStudy"
          title={t('console.subjects')}
          subtitle={t('console.subjectsHint')}
          onPress={() => navigation.navigate('EditorSubjects')}
        />
        <ListRow
          icon={FileUp}
          tint="tintCv"
          title={t('console.import')}
          subtitle={t('console.importHint')}
          onPress={() => navigation.navigate('EditorImport')}
        />
        <ListRow
          icon={Briefcase}
          tint="tintJobs"
          title={t('console.offers')}
          subtitle={t('console.offersHint')}
          onPress={() => navigation.navigate('RecruiterSpace')}
        />
      </ListGroup>
      <SectionHeader title={t('console.moderation')} />
      <ListGroup>
        <ListRow
          icon={Flag}
          tint="tintForum"
          title={t('console.queue')}
          subtitle={
            queue.firstPage &&
            t('console.waitingCount', { count: waitingCount })
          }
          onPress={() => navigation.navigate('ModerationQueue')}
        />
        <ListRow
          icon={ScrollText}
          tint="surfaceMuted"
          title={t('console.auditLog')}
          onPress={() => navigation.navigate('AuditLog')}
        />
        <ListRow
          icon={Ban}
          tint="surfaceMuted"
          title={t('console.blockedTerms')}
          onPress={() => navigation.navigate('BlockedTerms')}
        />
        <ListRow
          icon={UserX}
          tint="surfaceMuted"
          title={t('console.suspendedUsers')}
          onPress={() => navigation.navigate('SuspendedUsers')}
        />
      </ListGroup>
    </Screen>
  );
}
