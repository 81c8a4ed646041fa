import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

interface ListGroupProps extends Omit<CardProps, 'onPress' | 'padding'> {
  dividers?: boolean;
}

/** A card of rows, with a divider between each two children. */
export function ListGroup({
  children,
  dividers = true,
  style,
  ...props
}: ListGroupProps): ReactElement {
  return (
    <Card {...props} padding={2} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {dividers && index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md } });
