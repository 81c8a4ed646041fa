import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetDownloads } from '../../hooks/queries/useSetDownloads';
import { spacing } from '../../theme';
import { QueryBoundary } from '../QueryBoundary';
import {
  Card,
  ListGroup,
  SectionHeader,
  SkeletonList,
  Stack,
  Text,
} from '../ui';
import { DownloadRow } from './DownloadRow';
import { usePartNames } from './usePartNames';

/** Lists the sets whose audio is on the device. */
export function AudioDownloadsSection(): ReactElement {
  const { t } = useTranslation('practice');
  const { getAttemptTitle } = usePartNames();
  return (
    <Stack gap={spacing.xs}>
      <SectionHeader title={t('downloads.title')} />
      <QueryBoundary
        compact
        query={useSetDownloads()}
        skeleton={<SkeletonList count={1} />}
      >
        {downloads =>
          downloads.length === 0 ? (
            <Card>
              <Text variant="caption" color="textSecondary">
                {t('downloads.empty')}
              </Text>
            </Card>
          ) : (
            <ListGroup>
              {downloads.map(download => (
                <DownloadRow
                  key={download.id}
                  title={getAttemptTitle(download)}
                  download={download}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </Stack>
  );
}
