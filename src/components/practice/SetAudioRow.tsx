import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDownloadSet,
  useSetDownloads,
} from '../../hooks/queries/useSetDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Attempt } from '../../services/practice/attemptCache';
import { estimateAudioByteCount } from '../../services/practice/downloads';
import { useFormat } from '../../utils/format';
import { ListRow, ProgressRing } from '../ui';
import { DownloadRow } from './DownloadRow';

/** Downloads the audio of a set, then offers to remove it. */
export function SetAudioRow({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatByteSize, formatPercent } = useFormat();
  const isOnline = useIsOnline();
  const download = useSetDownloads().data?.find(({ id }) => id === attempt.id);
  const { mutation, progress } = useDownloadSet(attempt);

  if (download) {
    return <DownloadRow title={t('downloads.done')} download={download} />;
  }

  function getSubtitle(): string {
    if (mutation.isPending) {
      return t('downloads.progress', { percent: formatPercent(progress) });
    }
    if (!isOnline) {
      return t('audio.needsConnection');
    }
    return mutation.isError
      ? t('downloads.failed')
      : t('downloads.size', {
          size: formatByteSize(estimateAudioByteCount(attempt)),
        });
  }

  return (
    <ListRow
      icon={Download}
      tint="tintPractice"
      title={t('downloads.start')}
      subtitle={getSubtitle()}
      right={
        mutation.isPending ? (
          <ProgressRing
            value={progress}
            size={28}
            label={t('downloads.start')}
          />
        ) : undefined
      }
      onPress={
        isOnline && !mutation.isPending ? () => mutation.mutate() : undefined
      }
    />
  );
}
