import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { usePartNames } from '../practice/usePartNames';
import { Badge, Card, RadioMark, Row, Stack, Text } from '../ui';

const BADGES = {
  draft: { tone: 'neutral', icon: PenLine },
  published: { tone: 'success', icon: CircleCheck },
  awaitingAudio: { tone: 'accent', icon: Clock },
} as const;

interface QuestionCardProps {
  item: Schemas['QuestionItemSummary'];
  /** `undefined` outside selection mode. */
  isSelected?: boolean;
  onPress(id: string): void;
}

export const QuestionCard = memo(function QuestionCardContent({
  item,
  isSelected,
  onPress,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation('editor');
  const { getPartLabel } = usePartNames();
  const isSelectable = isSelected !== undefined;
  const details = [item.exam, getPartLabel(item.part)];
  if (item.questionCount > 1) {
    details.push(t('counts.question', { count: item.questionCount }));
  }
  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      selected={isSelected}
      onPress={() => onPress(item.id)}
    >
      <Row gap={spacing.sm}>
        {isSelectable && <RadioMark square selected={isSelected} />}
        <Stack flex={1} gap={spacing.xs}>
          <Row wrap justify="space-between">
            <Badge label={t(`states.${item.state}`)} {...BADGES[item.state]} />
            <Text variant="caption" color="textSecondary">
              {details.join(' · ')}
            </Text>
          </Row>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.excerpt}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
});
