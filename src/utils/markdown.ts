import { MarkdownIt } from 'react-native-markdown-display';

/** The members of a markdown-it token that are read here. The library ships no types for it. */
interface Token {
  type: string;
  children: Token[] | null;
  attrGet(name: string): string | null;
}

// The typographer would turn "(c)" into a copyright sign.
export const markdownParser = MarkdownIt({ typographer: false });

export function listImageUrls(markdown: string): string[] {
  const tokens: Token[] = markdownParser.parse(markdown, {});
  return tokens
    .flatMap(token => token.children ?? [])
    .filter(token => token.type === 'image')
    .map(token => token.attrGet('src') ?? '');
}
