import { Fragment, type ReactNode } from 'react';
import { Linking, Text as NativeText, View } from 'react-native';
import type {
  ASTNode,
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import { applyFrenchSpacing, i18n } from '../../i18n';
import { resolveMediaUrl } from '../../services/media';
import { Divider } from './Divider';
import type { useMarkdownStyles } from './markdownStyles';
import { RemoteImage } from './RemoteImage';
import { renderBlanks } from './renderBlanks';
import { Text, type TextProps } from './Text';
import { showToast } from './toast';

type MarkdownStyles = ReturnType<typeof useMarkdownStyles>;
export type MarkdownVariant = 'reading' | 'body';

const MIN_COLUMN_WEIGHT = 8;
const SUBHEADING: TextProps = { role: 'heading', variant: 'headline' };
const TEXT_PROPS_BY_PARENT: Record<string, TextProps | undefined> = {
  heading1: { role: 'heading', variant: 'subtitle' },
  heading2: { role: 'heading', variant: 'subtitle' },
  heading3: SUBHEADING,
  heading4: SUBHEADING,
  heading5: SUBHEADING,
  heading6: SUBHEADING,
  th: { variant: 'caption', weight: 'bold' },
  td: { variant: 'caption' },
};

function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast(i18n.t('states.linkError'), { tone: 'danger' }),
  );
}

/** True when `textGroup` opens a quote with a bold line that more content follows. */
function startsWithCalloutLabel(
  textGroup: ASTNode,
  [paragraph, quote]: ASTNode[],
): boolean {
  if (
    quote?.type !== 'blockquote' ||
    quote.children[0] !== paragraph ||
    paragraph.children[0] !== textGroup
  ) {
    return false;
  }
  const [first, second] = textGroup.children;
  const isFollowed = second
    ? second.type === 'softbreak'
    : quote.children.length > 1 || paragraph.children.length > 1;
  return first?.type === 'strong' && isFollowed;
}

function getPlainText(node: ASTNode): string {
  return node.children.length > 0
    ? node.children.map(getPlainText).join('')
    : node.content;
}

/** The length of the column's longest word, so that words break as late as possible. */
function getColumnWeight(table: ASTNode, columnIndex: number): number {
  const words = table.children
    .flatMap(section => section.children)
    .flatMap(row => getPlainText(row.children[columnIndex]).split(' '));
  return Math.max(MIN_COLUMN_WEIGHT, ...words.map(word => word.length));
}

export function createMarkdownRules(
  styles: MarkdownStyles,
  variant: MarkdownVariant,
  imageUris: Record<string, string> = {},
): RenderRules {
  function createBlockRule(
    styleName: 'blocks' | 'heading' | 'callout' | 'list' | 'table',
  ): RenderFunction {
    return (node, children) => (
      <View key={node.key} style={styles[styleName]}>
        {children}
      </View>
    );
  }

  function createSpanRule(
    styleName: 'strong' | 'emphasis' | 'struck',
  ): RenderFunction {
    return (node, children) => (
      <NativeText key={node.key} style={styles[styleName]}>
        {children}
      </NativeText>
    );
  }

  function renderFence(node: ASTNode & { sourceInfo?: string }): ReactNode {
    const content = node.content.trimEnd();
    const isFormula = node.sourceInfo?.trim() === 'formula';
    // The gap between formulas tells them apart from the wrapped lines of a long one.
    const paragraphs = isFormula ? content.split('\n') : [content];
    return (
      <View key={node.key} style={styles.fence}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} style={isFormula && styles.formula}>
            {paragraph}
          </Text>
        ))}
      </View>
    );
  }

  function renderCell(
    node: ASTNode,
    children: ReactNode[],
    [row, , table]: ASTNode[],
  ): ReactNode {
    const flexGrow = getColumnWeight(table, row.children.indexOf(node));
    return (
      <View key={node.key} style={[styles.cell, { flexGrow }]}>
        {children}
      </View>
    );
  }

  const renderHeading = createBlockRule('heading');

  return {
    body: createBlockRule('blocks'),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    blockquote: createBlockRule('callout'),
    bullet_list: createBlockRule('list'),
    ordered_list: createBlockRule('list'),
    table: createBlockRule('table'),
    paragraph: createBlockRule('list'),
    th: renderCell,
    td: renderCell,
    strong: createSpanRule('strong'),
    em: createSpanRule('emphasis'),
    s: createSpanRule('struck'),
    fence: renderFence,
    code_block: renderFence,
    code_inline: node => (
      <NativeText key={node.key} style={styles.inlineCode}>
        {node.content}
      </NativeText>
    ),
    hr: node => <Divider key={node.key} />,
    text: node => (
      <Fragment key={node.key}>
        {renderBlanks(applyFrenchSpacing(node.content))}
      </Fragment>
    ),
    softbreak: () => '\n',
    // A hard break already splits its paragraph into stacked text groups.
    hardbreak: () => null,
    tr: (node, children, [section]) => (
      <View
        key={node.key}
        style={section.type === 'thead' ? styles.headerRow : styles.bodyRow}
      >
        {children}
      </View>
    ),
    textgroup: (node, children, parents) => {
      if (startsWithCalloutLabel(node, parents)) {
        return (
          <View key={node.key} style={styles.list}>
            <Text variant="overline" color="accentText">
              {children[0]}
            </Text>
            {children.length > 2 && (
              <Text variant={variant} weight="medium">
                {children.slice(2)}
              </Text>
            )}
          </View>
        );
      }
      return (
        <Text
          key={node.key}
          variant={variant}
          {...TEXT_PROPS_BY_PARENT[parents[0].type]}
        >
          {children}
        </Text>
      );
    },
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.listItem}>
        <Text variant={variant} weight="bold">
          {list.type === 'ordered_list'
            ? `${Number(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </Text>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    link: (node: ASTNode, children: ReactNode[]) =>
      isHttpsUrl(node.attributes.href) ? (
        <NativeText
          key={node.key}
          role="link"
          style={styles.link}
          onPress={() => openLink(node.attributes.href)}
        >
          {children}
        </NativeText>
      ) : (
        <Fragment key={node.key}>{children}</Fragment>
      ),
    blocklink: createBlockRule('list'),
    image: (node: ASTNode) => (
      <RemoteImage
        key={node.key}
        source={{
          uri:
            imageUris[node.attributes.src] ??
            resolveMediaUrl(node.attributes.src),
        }}
        label={node.attributes.alt}
        resizeMode="contain"
      />
    ),
  };
}
