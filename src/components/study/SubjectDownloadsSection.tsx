import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, ListGroup, SectionHeader, Stack } from '../ui';
import { SubjectDownloadRow } from './SubjectDownloadRow';

/** A titled list of the subjects, each with its download or removal button. */
export function SubjectDownloadsSection(): ReactElement {
  const { t } = useTranslation('study');
  const query = useSubjects();
  return (
    <Stack>
      <SectionHeader title={t('download.sectionTitle')} />
      <QueryBoundary compact query={query}>
        {subjects =>
          subjects.length === 0 ? (
            <EmptyState compact title={t('emptyTitle')} />
          ) : (
            <ListGroup>
              {subjects.map(subject => (
                <SubjectDownloadRow
                  key={subject.id}
                  subject={subject}
                  showsName
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </Stack>
  );
}
