import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  /** Drawn before the action's label, instead of the chevron after it. */
  actionIcon?: IconComponent;
  onAction?: () => void;
}

export function SectionHeader({
  title,
  actionLabel,
  actionIcon,
  onAction,
}: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Pressable onPress={() => onAction()} style={styles.action}>
          {actionIcon && <Icon icon={actionIcon} size={18} />}
          <Text variant="label">{actionLabel}</Text>
          {!actionIcon && <Icon icon={ChevronRight} size={16} />}
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
