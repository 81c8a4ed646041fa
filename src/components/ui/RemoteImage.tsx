import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import {
  Image,
  View,
  type ImageURISource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from './Icon';

interface RemoteImageProps {
  source: ImageURISource;
  /** The accessible description. */
  label: string;
  aspectRatio?: number;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** An image in a rounded frame, with a placeholder icon when it fails to load. */
export function RemoteImage({
  source,
  label,
  aspectRatio = 4 / 3,
  resizeMode = 'cover',
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | undefined>();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio }, style]}
    >
      {failedUri === source.uri ? (
        <Icon icon={ImageOff} size={28} color="textSecondary" />
      ) : (
        <Image
          aria-hidden
          source={source}
          resizeMode={resizeMode}
          onError={() => setFailedUri(source.uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: '100%', height: '100%' },
}));
