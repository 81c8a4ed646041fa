import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from './Icon';

interface RadioMarkProps {
  selected: boolean;
  square?: boolean;
}

/** Decorative: the surrounding control carries the role and the checked state. */
export function RadioMark({
  selected,
  square = false,
}: RadioMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        square && styles.square,
        selected && styles.selected,
      ]}
    >
      {selected && (
        <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  square: { borderRadius: 7 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
