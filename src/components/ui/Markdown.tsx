import { useMemo, type ReactElement } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { createMarkdownRules, type MarkdownVariant } from './markdownRules';
import { useMarkdownStyles } from './markdownStyles';

// The typographer would turn "(c)" into a copyright sign.
const parser = MarkdownIt({ typographer: false });

interface MarkdownProps {
  text: string;
  variant?: MarkdownVariant;
}

export function Markdown({
  text,
  variant = 'reading',
}: MarkdownProps): ReactElement {
  const styles = useMarkdownStyles();
  const rules = useMemo(
    () => createMarkdownRules(styles, variant),
    [styles, variant],
  );
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} mergeStyle={false}>
      {text}
    </MarkdownDisplay>
  );
}
