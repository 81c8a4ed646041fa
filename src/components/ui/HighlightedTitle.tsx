import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyFrenchSpacing } from '../../i18n';
import { createStyles, useTheme, type TextVariant } from '../../theme';
import { splitHighlight } from './splitHighlight';
import { Text } from './Text';

export interface HighlightedTitleProps {
  text: string;
  /** `marked` highlights the `*word*` of a locale string, `lastWord` suits editor content, `none` user content. */
  highlight?: 'marked' | 'lastWord' | 'none';
  variant?: TextVariant;
  align?: 'left' | 'center';
  style?: StyleProp<ViewStyle>;
}

const LOWER_HALF_STROKE = 'M1.5 50Q50 44 100 45L98.5 85Q50 86 0 90Z';
const FULL_HEIGHT_STROKE = 'M2 9Q50 2 98 3L100 87Q50 89 0 96Z';
const WORD_GAP_EM = 0.26;

export function HighlightedTitle({
  text,
  highlight = 'marked',
  variant = 'title',
  align = 'left',
  style,
}: HighlightedTitleProps): ReactElement {
  const { colors, isDark, typography } = useTheme();
  const styles = useStyles();
  const parts =
    highlight === 'none'
      ? null
      : splitHighlight(applyFrenchSpacing(text), highlight);

  if (!parts) {
    return (
      <View style={style}>
        <Text role="heading" variant={variant} align={align}>
          {text}
        </Text>
      </View>
    );
  }

  function renderWord(word: string, index = 0): ReactElement {
    return (
      <Text key={index} aria-hidden variant={variant} style={styles.word}>
        {word}
      </Text>
    );
  }

  // Each word is a flex item, because a nested text cannot have a drawn background.
  return (
    <View
      accessible
      role="heading"
      aria-label={parts.plainText}
      style={[
        styles.words,
        align === 'center' && styles.centered,
        { columnGap: typography[variant].fontSize * WORD_GAP_EM },
        style,
      ]}
    >
      {parts.wordsBefore.map(renderWord)}
      <View aria-hidden style={styles.unbreakable}>
        {parts.prefix !== '' && renderWord(parts.prefix, 0)}
        <View style={styles.highlight}>
          <View style={styles.stroke}>
            <Svg
              width="100%"
              height="100%"
              viewBox="0 0 100 100"
              preserveAspectRatio="none"
              style={StyleSheet.absoluteFill}
            >
              <Path
                d={isDark ? FULL_HEIGHT_STROKE : LOWER_HALF_STROKE}
                fill={colors.accent}
              />
            </Svg>
          </View>
          <Text variant={variant} color="onAccent" align={align}>
            {parts.highlight}
          </Text>
        </View>
        {parts.suffix !== '' && renderWord(parts.suffix, 1)}
      </View>
      {parts.wordsAfter.map(renderWord)}
    </View>
  );
}

const useStyles = createStyles(({ isDark }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  word: { maxWidth: '100%' },
  unbreakable: { flexDirection: 'row', maxWidth: '100%' },
  highlight: { flexShrink: 1, paddingHorizontal: isDark ? 6 : 0 },
  stroke: isDark
    ? { position: 'absolute', top: -3, bottom: -2, left: 0, right: 0 }
    : { position: 'absolute', top: 0, bottom: 0, left: -3, right: -3 },
}));
