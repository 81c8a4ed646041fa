import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuspendUser } from '../../hooks/queries/useModeration';
import type { Schemas } from '../../services/apiTypes';
import { ReasonSheet } from './ReasonSheet';

interface SuspensionSheetProps {
  user: Schemas['ModerationUser'];
  visible: boolean;
  onClose: () => void;
}

export function SuspensionSheet({
  user: { id, name },
  ...sheetProps
}: SuspensionSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { mutateAsync } = useSuspendUser();
  return (
    <ReasonSheet
      {...sheetProps}
      title={t('suspension.action', { name })}
      hint={t('suspension.hint')}
      submitLabel={t('suspension.confirm')}
      successMessage={t('suspension.done', { name })}
      onSubmit={reason => mutateAsync({ userId: id, reason })}
    />
  );
}
