import { Fragment, type ReactElement } from 'react';
import { renderBlanks } from './renderBlanks';
import { Text, type TextProps } from './Text';

interface RichTextProps extends Omit<TextProps, 'children'> {
  /** Plain text in which `**` encloses bold spans. */
  text: string;
  boldColor?: TextProps['color'];
}

export function RichText({
  text,
  boldColor,
  ...props
}: RichTextProps): ReactElement {
  // The capture group puts the bold spans at odd indexes.
  const spans = text.split(/\*\*([^*]+)\*\*/);
  return (
    <Text {...props}>
      {spans.map((span, index) =>
        index % 2 === 0 ? (
          <Fragment key={index}>{renderBlanks(span)}</Fragment>
        ) : (
          <Text
            key={index}
            variant={props.variant}
            color={boldColor ?? props.color}
            weight="bold"
          >
            {span}
          </Text>
        ),
      )}
    </Text>
  );
}
