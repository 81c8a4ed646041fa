import type { ReactElement } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg from 'react-native-svg';
import { illustrations } from '../../assets/illustrations';
import { createStyles, useTheme } from '../../theme';

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  /** The height follows from the drawing's aspect ratio. */
  width?: DimensionValue;
  /** Whether the dark theme puts a light panel behind it. Defaults to true for free-standing drawings. */
  panel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({
  name,
  width,
  panel,
  style,
}: IllustrationProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const artwork = illustrations[name];
  const hasPanel = isDark && (panel ?? artwork.isFreeStanding);
  const margin = hasPanel ? artwork.width * 0.05 : 0;
  const viewBox = [
    -margin,
    -margin,
    artwork.width + 2 * margin,
    artwork.height + 2 * margin,
  ].join(' ');
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        hasPanel && styles.panel,
        {
          width: width ?? artwork.width,
          aspectRatio: artwork.width / artwork.height,
        },
        style,
      ]}
    >
      <Svg width="100%" height="100%" viewBox={viewBox} fill="none">
        {artwork.shapes}
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: { maxWidth: '100%' },
  panel: {
    borderRadius: radius.banner,
    backgroundColor: colors.illustrationPanel,
  },
}));
