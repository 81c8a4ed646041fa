import { createStyles } from '../../theme';
import { Badge, Icon, Pressable, Text, type IconComponent } from '../ui';

interface DrawerRowProps {
  icon: IconComponent;
  label: string;
  count?: number;
  isCurrent?: boolean;
  onPress(): void;
}

export function DrawerRow({
  icon,
  label,
  count,
  isCurrent,
  onPress,
}: DrawerRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      onPress={() => onPress()}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon icon={icon} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      {count ? <Badge label={String(count)} style={styles.badge} /> : null}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentSubtle },
  label: { flex: 1 },
  badge: { alignSelf: 'center' },
}));
