import { useMemo, type ReactElement } from 'react';
import MarkdownDisplay from 'react-native-markdown-display';
import { markdownParser } from '../../utils/markdown';
import { createMarkdownRules, type MarkdownVariant } from './markdownRules';
import { useMarkdownStyles } from './markdownStyles';

interface MarkdownProps {
  text: string;
  variant?: MarkdownVariant;
  /** The address of a stored copy, by image URL. */
  imageUris?: Record<string, string>;
}

export function Markdown({
  text,
  variant = 'reading',
  imageUris,
}: MarkdownProps): ReactElement {
  const styles = useMarkdownStyles();
  const rules = useMemo(
    () => createMarkdownRules(styles, variant, imageUris),
    [styles, variant, imageUris],
  );
  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={rules}
      mergeStyle={false}
    >
      {text}
    </MarkdownDisplay>
  );
}
