import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '../../components/ui';
import { usePlatform, type StoredFile } from '../../platform';
import { getCvContent, type LocalCv } from '../../services/cv/cvContent';
import { downloadCvPdf, type CvPdf } from '../../services/cv/cvPdf';
import { describeError } from '../../services/describeError';
import { createCvFileName, sharePdf } from '../../services/pdfFiles';
import { downloadPrivateFile } from '../../services/privateFiles';
import { FILE_QUERY_OPTIONS } from './usePdfFile';

/** Returns the PDF of the CV's current content. */
export function useCvPdf(
  cv: LocalCv,
  isEnabled: boolean,
): UseQueryResult<CvPdf> {
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['cvPdfs', cv.id, getCvContent(cv)],
    queryFn: ({ signal }) => downloadCvPdf(cv.id, 'cv-preview.pdf', signal),
    enabled: isEnabled,
  });
}

/** Shares the PDF under the student's name, after naming any character that it leaves out. */
export function useExportCv(): UseMutationResult<void, Error, LocalCv> {
  const { t } = useTranslation('cv');
  return useMutation({
    async mutationFn(cv) {
      const file = await downloadCvPdf(
        cv.id,
        createCvFileName(cv.identity.fullName),
      );
      if (
        !file.omittedCharacters ||
        (await confirm({
          title: t('preview.omittedTitle'),
          message: t('preview.omittedMessage', {
            characters: file.omittedCharacters,
          }),
          confirmLabel: t('preview.exportAnyway'),
        }))
      ) {
        await sharePdf(file);
      }
    },
    onError: error => showToast(describeError(error), { tone: 'danger' }),
  });
}

/** Returns a local copy of a private photo, which never changes under its URL. */
export function useCvPhoto(photoUrl: string): UseQueryResult<StoredFile> {
  const { files } = usePlatform();
  const fileName = `cv-photo-${photoUrl.split('/').pop()}.jpg`;
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['cvPhotos', photoUrl],
    queryFn: async ({ signal }) =>
      (await files.getFile({ directory: 'cache', name: fileName })) ??
      downloadPrivateFile(
        { path: `${photoUrl}?thumbnail=true`, fileName },
        signal,
      ),
    enabled: photoUrl !== '',
    networkMode: 'offlineFirst',
  });
}
