import {
  onlineManager,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../../components/ui';
import { getLanguage, i18n } from '../../i18n';
import type { PickedFile } from '../../platform';
import { createOfflineError, toApiError } from '../../services/apiError';
import type { Schemas } from '../../services/apiTypes';
import { getPlatform } from '../../services/currentPlatform';
import { describeError } from '../../services/describeError';
import { invalidateContent } from '../../services/editor/contentCache';
import { checkFileSize } from '../../services/editor/fileLimits';
import { resolveMediaUrl, uploadFile, uploadMedia } from '../../services/media';
import { getSessionToken } from '../../store/session';
import type { QuestionFilters } from './useEditorQuestions';

export const MEDIA_UPLOAD_KEY = ['editorMediaUpload'];

export interface FileTarget {
  kind: Schemas['ImportFileKind'];
  deckId?: string;
}

interface FileImport extends FileTarget {
  file: PickedFile;
  dryRun: boolean;
}

interface CsvRequest extends FileTarget, QuestionFilters {
  source: 'template' | 'export';
}

type Upload<Result, Input> = UseMutationResult<Result, Error, Input> & {
  /** The sent fraction, from 0 to 1. */
  progress: number;
};

export function useImportFile(): Upload<Schemas['ImportReport'], FileImport> {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: async ({ file, ...query }: FileImport) => {
      checkFileSize(file, 'table');
      setProgress(0);
      return uploadFile('/imports', file, {
        query: { ...query, language: getLanguage() },
        onProgress: setProgress,
      });
    },
    onSuccess: (_report, { dryRun }) => dryRun || invalidateContent(),
  });
  return { ...mutation, progress };
}

/** Picks a file and uploads it as public. The result is its URL, or `null` on cancellation. */
export function usePickAndUpload(
  kind: 'image' | 'audio',
): Upload<string | null, void> {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationKey: MEDIA_UPLOAD_KEY,
    mutationFn: async () => {
      setProgress(0);
      const { imagePicker, documentPicker } = getPlatform();
      const file =
        kind === 'image'
          ? (await imagePicker.pickImages(1))[0]
          : await documentPicker.pickDocument('audio');
      if (!file) {
        return null;
      }
      checkFileSize(file, kind);
      const media = await uploadMedia(file, {
        query: { visibility: 'public' },
        onProgress: setProgress,
      });
      return media.url;
    },
  });
  return { ...mutation, progress };
}

async function shareCsv({ source, ...target }: CsvRequest): Promise<void> {
  if (!onlineManager.isOnline()) {
    throw createOfflineError();
  }
  const query = Object.entries({ ...target, language: getLanguage() })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const path = source === 'template' ? '/imports/template' : '/exports';
  const { files, share } = getPlatform();
  const { uri } = await files.download({
    url: resolveMediaUrl(`${path}?${query}`),
    token: getSessionToken(),
    destination: {
      directory: 'cache',
      name: `jalon-${target.kind}-${source}.csv`,
    },
  });
  await share.shareFile({
    uri,
    mimeType: 'text/csv',
    title: i18n.t('actions.share'),
  });
}

/** Downloads a template or an export, and opens the share sheet. A failure shows as a toast. */
export function useShareCsv(): UseMutationResult<void, Error, CsvRequest> {
  return useMutation({
    mutationFn: shareCsv,
    onError: error =>
      showToast(describeError(toApiError(error), 'editor'), { tone: 'danger' }),
  });
}
