import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecision } from '../../hooks/queries/useModeration';
import type { Schemas } from '../../services/apiTypes';
import { ReasonSheet } from './ReasonSheet';

interface DecisionSheetProps {
  targetType: Schemas['ModerationTargetType'];
  targetId: string;
  decision: 'reject' | 'remove';
  itemTitle?: string;
  visible: boolean;
  onClose: () => void;
}

export function DecisionSheet({
  targetType,
  targetId,
  decision,
  itemTitle,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { mutateAsync } = useDecision();
  return (
    <ReasonSheet
      {...sheetProps}
      title={t(`decision.${decision}Title`)}
      subtitle={itemTitle}
      hint={t('decision.hint')}
      submitLabel={t(`decision.${decision}Submit`)}
      successMessage={t('decision.done')}
      onSubmit={reason =>
        mutateAsync({ targetType, targetId, decision, reason })
      }
    />
  );
}
