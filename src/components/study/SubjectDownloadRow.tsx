import { useMutation, useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import {
  createDownloadQuery,
  downloadSubject,
  removeSubjectDownload,
} from '../../services/study/downloads';
import { confirm, IconButton, ListRow, showToast } from '../ui';

interface SubjectDownloadRowProps {
  subject: Schemas['Subject'];
  /** Titles the row with the subject's name, for a list of subjects. */
  showsName?: boolean;
}

function showError(error: unknown): void {
  showToast(describeError(error), { tone: 'danger' });
}

export function SubjectDownloadRow({
  subject: { id, name, noteCount, deckCount },
  showsName = false,
}: SubjectDownloadRowProps): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const isOnline = useIsOnline();
  const { data: download } = useQuery(createDownloadQuery(id));
  const { mutate: startDownload, isPending } = useMutation({
    mutationFn: () => downloadSubject(id),
    onError: showError,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('download.removeTitle'),
      message: t('download.removeMessage', { name }),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      removeSubjectDownload(id).catch(showError);
    }
  }

  if (download) {
    return (
      <ListRow
        icon={CircleCheck}
        tint="tintCv"
        title={showsName ? name : t('download.doneTitle')}
        subtitle={[
          t('counts.notes', { count: download.noteIds.length }),
          t('counts.cards', { count: download.cardCount }),
        ].join(' · ')}
        actions={
          <IconButton
            icon={Trash}
            variant="tonal"
            label={t('download.remove', { name })}
            onPress={confirmRemoval}
          />
        }
      />
    );
  }
  const description = showsName
    ? `${t('counts.notes', { count: noteCount })} · ${t('counts.decks', { count: deckCount })}`
    : t('download.subtitle');
  return (
    <ListRow
      icon={CloudOff}
      tint="tintJobs"
      title={showsName ? name : t('download.title')}
      subtitle={isOnline ? description : t('common:errors.offline')}
      actions={
        <IconButton
          icon={Download}
          variant="tonal"
          label={t('download.start', { name })}
          loading={isPending}
          disabled={!isOnline}
          onPress={() => startDownload()}
        />
      }
    />
  );
}
