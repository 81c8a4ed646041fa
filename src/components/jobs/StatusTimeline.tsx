import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/apiTypes';
import { createStyles, spacing, useTheme, type ColorName } from '../../theme';
import { useFormat } from '../../utils/format';
import { Icon, Row, Stack, Text } from '../ui';

const NODE_SIZE = 20;
const STEP_INDEXES = {
  sent: 0,
  viewed: 1,
  shortlisted: 2,
  rejected: 2,
  withdrawn: 2,
};

/** Three steps: sent, viewed and the outcome. */
export function StatusTimeline({
  application,
}: {
  application: Schemas['Application'];
}): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate } = useFormat();
  const { status } = application;
  const currentIndex = STEP_INDEXES[status];
  const isEnded = status === 'rejected' || status === 'withdrawn';
  const color = isEnded ? 'textSecondary' : 'primary';
  const isViewed = application.viewedAt !== undefined;
  const hasOutcome = currentIndex === 2;
  const labels = [
    t('timeline.sent', {
      date: formatDate(application.createdAt, 'dayMonthNumeric'),
    }),
    t('timeline.viewed'),
    t(`timeline.${isEnded ? status : 'shortlisted'}`),
  ];
  const currentColor = status === 'shortlisted' ? 'success' : 'textPrimary';
  const styles = useStyles();

  return (
    <Stack
      accessible
      role="img"
      aria-label={t(`status.${status}`)}
      gap={spacing.xs}
    >
      <Row gap={0}>
        <Node color={color} />
        <Connector color={isViewed || hasOutcome ? color : 'border'} />
        <Node color={isViewed ? color : undefined} />
        <Connector color={hasOutcome ? color : 'border'} />
        <Node
          color={hasOutcome ? (isEnded ? color : 'success') : undefined}
          isCrossed={isEnded}
        />
      </Row>
      <Row gap={spacing.xxs} align="flex-start">
        {labels.map((label, index) => (
          <Text
            key={label}
            variant="badge"
            weight={index === currentIndex ? 'bold' : 'medium'}
            color={index === currentIndex ? currentColor : 'textSecondary'}
            align={index === 2 ? 'right' : 'left'}
            style={index !== 1 && styles.outerLabel}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

/** A node without `color` is a step that has not happened. */
function Node({
  color,
  isCrossed = false,
}: {
  color?: ColorName;
  isCrossed?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.node,
        color && { backgroundColor: colors[color], borderColor: colors[color] },
      ]}
    >
      {color && (
        <Icon icon={isCrossed ? X : Check} size={12} color="onPrimary" />
      )}
    </View>
  );
}

function Connector({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.connector, { backgroundColor: colors[color] }]} />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  connector: { flex: 1, height: 2 },
  outerLabel: { flex: 1 },
}));
