import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDecision } from '../../hooks/queries/useModeration';
import type { Schemas } from '../../services/apiTypes';
import { Button, Row, showToast, type ButtonProps } from '../ui';
import { showErrorToast } from './showErrorToast';

interface QueueActionsProps {
  item: Schemas['ModerationQueueItem'];
  /** Asks for the reason to reject or remove the item. */
  onRefuse: () => void;
}

export function QueueActions({
  item,
  onRefuse,
}: QueueActionsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { mutateAsync, isPending } = useDecision();
  const { targetType, targetId, title, cause, contentHash } = item;

  function acceptItem(): void {
    mutateAsync({
      targetType,
      targetId,
      decision: cause === 'pending' ? 'publish' : 'restore',
      contentHash,
    }).then(
      () => showToast(t('decision.done'), { tone: 'success' }),
      showErrorToast,
    );
  }

  const accept = { onPress: acceptItem, loading: isPending };
  const refuse = { onPress: onRefuse, disabled: isPending };
  const buttons: ButtonProps[] =
    cause === 'pending'
      ? [
          { ...refuse, variant: 'tonal', icon: X, label: t('decision.reject') },
          {
            ...accept,
            icon: Check,
            label: t(
              targetType === 'recruiterRequest'
                ? 'decision.approve'
                : 'decision.publish',
            ),
          },
        ]
      : [
          {
            ...accept,
            variant: 'tonal',
            icon: Eye,
            label: t(
              cause === 'reported' ? 'decision.keep' : 'decision.restore',
            ),
          },
          {
            ...refuse,
            variant: 'destructive',
            icon: Trash,
            label: t('decision.remove'),
          },
        ];
  return (
    <Row>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          small
          aria-label={t('decision.label', { action: button.label, title })}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
