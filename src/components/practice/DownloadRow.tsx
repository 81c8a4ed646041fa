import Headphones from 'lucide-react-native/icons/headphones';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveDownload } from '../../hooks/queries/useSetDownloads';
import { describeError } from '../../services/describeError';
import type { SetDownload } from '../../services/practice/downloads';
import { useFormat } from '../../utils/format';
import { IconButton, ListRow, showToast } from '../ui';

interface DownloadRowProps {
  title: string;
  download: SetDownload;
}

/** A finished download, with its size and its removal. */
export function DownloadRow({
  title,
  download,
}: DownloadRowProps): ReactElement {
  const { t } = useTranslation('practice');
  const { formatByteSize } = useFormat();
  const removal = useRemoveDownload();
  return (
    <ListRow
      icon={Headphones}
      tint="tintPractice"
      title={title}
      subtitle={`${t('questionCount', { count: download.total })} · ${formatByteSize(download.byteCount)}`}
      actions={
        <IconButton
          icon={Trash}
          variant="tonal"
          label={t('downloads.remove')}
          loading={removal.isPending}
          onPress={() =>
            removal.mutate(download, {
              onError: error =>
                showToast(describeError(error), { tone: 'danger' }),
            })
          }
        />
      }
    />
  );
}
