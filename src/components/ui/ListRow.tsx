import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { RadioMark } from './RadioMark';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn on a tile when `tint` is set, else bare. */
  icon?: IconComponent;
  tint?: ColorName;
  left?: ReactNode;
  /** Replaces the chevron. Controls belong in `actions`. */
  right?: ReactNode;
  /** Controls beside the row, outside its touch target. */
  actions?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Makes the row a radio button. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  left,
  right,
  actions,
  value,
  selected,
  destructive = false,
  disabled,
  onPress,
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const color = destructive ? 'danger' : 'textPrimary';
  const isRadio = selected !== undefined;
  const hasChevron =
    onPress !== undefined &&
    right === undefined &&
    !actions &&
    !isRadio &&
    !destructive;
  const content = (
    <>
      {left}
      {icon &&
        (tint ? (
          <IconTile icon={icon} color={tint} iconColor={color} />
        ) : (
          <Icon icon={icon} color={color} />
        ))}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {right ? <View>{right}</View> : null}
      {isRadio && <RadioMark selected={selected} />}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role={isRadio ? 'radio' : 'button'}
          aria-label={accessibleName}
          aria-checked={selected}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.row, disabled && styles.disabled]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.4 },
});
