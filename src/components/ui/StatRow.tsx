import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={4} align="stretch">
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <View accessible style={styles.stat}>
            <Text
              variant="subtitle"
              weight="extraBold"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stat: { flex: 1, gap: 2 },
  separator: { width: 1, marginVertical: 6, backgroundColor: colors.border },
}));
