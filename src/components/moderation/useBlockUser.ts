import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { confirm, showToast } from '../ui';
import { showErrorToast } from './showErrorToast';

/** Returns a function that asks for confirmation, blocks `user` and resolves to whether it did. */
export function useBlockUser(): (user: {
  id: string;
  name: string;
}) => Promise<boolean> {
  const { t } = useTranslation('moderation');
  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await api.put('/blocks/{id}', { params: { id } });
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    // A block filters the data of several features.
    queryClient.invalidateQueries();
    showToast(t('block.done', { name }), { tone: 'success' });
    return true;
  };
}
