import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDeletePasskey } from '../../hooks/queries/usePasskeys';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { useFormat } from '../../utils/format';
import { confirm, IconButton, ListRow, showToast } from '../ui';

export function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }) {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDate } = useFormat();
  const deletion = useDeletePasskey();
  const name = passkey.name || t('passkeys.unnamed');
  const dates = [
    t('passkeys.createdOn', { date: formatDate(passkey.createdAt, 'long') }),
  ];
  if (passkey.lastUsedAt) {
    dates.push(
      t('passkeys.usedOn', { date: formatDate(passkey.lastUsedAt, 'long') }),
    );
  }

  async function removePasskey(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(passkey.id, {
        onError: error => showToast(describeError(error), { tone: 'danger' }),
      });
    }
  }

  return (
    <ListRow
      icon={KeyRound}
      tint="accentSubtle"
      title={name}
      subtitle={dates.join('\n')}
      actions={
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('passkeys.remove', { name })}
          loading={deletion.isPending}
          onPress={removePasskey}
        />
      }
    />
  );
}
