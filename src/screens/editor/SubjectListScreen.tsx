import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/editor/ListEmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getSubjectAppearance } from '../../components/study/subjectAppearance';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useReorderSubjects } from '../../hooks/queries/useEditorContent';
import { useSubjects } from '../../hooks/queries/useSubjects';
import type { ScreenProps } from '../../navigation/types';

export function SubjectListScreen({
  navigation,
}: ScreenProps<'EditorSubjects'>) {
  const { t } = useTranslation(['editor', 'common']);
  const query = useSubjects();
  const reorder = useReorderSubjects();
  const [isReordering, setIsReordering] = useState(false);
  const subjects = query.data ?? [];

  function swapWithNext(index: number): void {
    const reordered = [...subjects];
    reordered.splice(index, 2, subjects[index + 1], subjects[index]);
    reorder.mutate(reordered);
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('subject.listTitle')}
          right={
            subjects.length > 1 && (
              <IconButton
                icon={isReordering ? Check : ArrowUpDown}
                variant={isReordering ? 'primary' : 'surface'}
                label={
                  isReordering ? t('common:actions.done') : t('subject.reorder')
                }
                onPress={() => setIsReordering(!isReordering)}
              />
            )
          }
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('subject.new')}
          onPress={() => navigation.navigate('EditorSubjectForm')}
        />
      }
    >
      <QueryBoundary query={query}>
        {subjects.length === 0 ? (
          <ListEmptyState kind="subjects" />
        ) : (
          <ListGroup>
            {subjects.map((subject, index) => (
              <ListRow
                key={subject.id}
                {...getSubjectAppearance(subject)}
                title={subject.name}
                subtitle={[
                  t('counts.note', { count: subject.noteCount }),
                  t('counts.deck', { count: subject.deckCount }),
                ].join(' · ')}
                onPress={
                  isReordering
                    ? undefined
                    : () =>
                        navigation.navigate('EditorSubject', {
                          subjectId: subject.id,
                        })
                }
                actions={
                  isReordering && (
                    <Row gap={0}>
                      <IconButton
                        icon={ArrowUp}
                        variant="plain"
                        label={t('subject.moveUp', { name: subject.name })}
                        disabled={index === 0}
                        onPress={() => swapWithNext(index - 1)}
                      />
                      <IconButton
                        icon={ArrowDown}
                        variant="plain"
                        label={t('subject.moveDown', { name: subject.name })}
                        disabled={index === subjects.length - 1}
                        onPress={() => swapWithNext(index)}
                      />
                    </Row>
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
