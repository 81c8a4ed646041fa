import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform';
import { api } from '../../services/api';
import { toApiError } from '../../services/apiError';
import { getServerNow } from '../../services/serverClock';
import { wipeLocalData } from '../../services/session';
import { getSessionToken } from '../../store/session';
import { getParisDay } from '../../utils/format';

/** Downloads the user's data and opens the share sheet. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { apiUrl, files, share } = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const { uri } = await files
        .download({
          url: `${apiUrl}/me/export`,
          token: getSessionToken(),
          destination: {
            directory: 'cache',
            name: `jalon-${getParisDay(getServerNow())}.json`,
          },
        })
        .catch(error => Promise.reject(toApiError(error)));
      await share.shareFile({
        uri,
        mimeType: 'application/json',
        title: i18n.t('settings:export.title'),
      });
    },
  });
}

/** Closes the account, then erases everything that this phone holds for it. */
export function useDeleteAccount(): UseMutationResult<
  void,
  Error,
  { erasePosts: boolean }
> {
  return useMutation({
    mutationFn: async query => {
      await api.delete('/me', { query });
      await wipeLocalData('accountClosed');
    },
  });
}
