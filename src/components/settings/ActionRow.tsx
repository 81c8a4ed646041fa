import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ui';

interface ActionRowProps extends ListRowProps {
  loading?: boolean;
}

/** A row that acts in place: it has no chevron, and shows a spinner while `loading`. */
export function ActionRow({ loading = false, ...props }: ActionRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      disabled={loading}
      right={loading ? <ActivityIndicator color={colors.textPrimary} /> : null}
    />
  );
}
