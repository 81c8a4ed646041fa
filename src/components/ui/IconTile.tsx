import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconComponent;
  /** One or two characters, drawn instead of an icon. */
  text?: string;
  color?: ColorName;
  iconColor?: ColorName;
  size?: number;
  round?: boolean;
}

const CONTENT_COLORS: Partial<Record<ColorName, ColorName>> = {
  accent: 'onAccent',
  primary: 'onPrimaryAccent',
};

export function IconTile({
  icon,
  text,
  color = 'surfaceMuted',
  iconColor = CONTENT_COLORS[color],
  size = 44,
  round = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.max(11, Math.round(size * 0.34));
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: colors[color] },
      ]}
    >
      {icon ? (
        <Icon
          icon={icon}
          color={iconColor}
          size={Math.max(18, Math.round(size * 0.48))}
        />
      ) : (
        <Text
          weight="bold"
          color={iconColor}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  round: { borderRadius: radius.full },
});
