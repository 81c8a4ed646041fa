import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { writeQueue } from '../../services/writeQueue';
import { createStyles } from '../../theme';
import { TARGET_EXAMS } from '../auth/profileSchema';
import {
  Icon,
  IconTile,
  OptionSheet,
  Pressable,
  showToast,
  Stack,
  Text,
} from '../ui';
import { useStudySummary } from './useStudySummary';

function changeTargetExam(targetExam: Schemas['TargetExam']): void {
  writeQueue
    .enqueue({
      kind: 'profile',
      method: 'patch',
      path: '/me',
      body: { targetExam },
      coalesceKey: 'me/targetExam',
    })
    .catch(error => showToast(describeError(error), { tone: 'danger' }));
}

/** Shows the target exam and opens the sheet that changes it. */
export function GoalPill() {
  const { t } = useTranslation(['home', 'auth']);
  const styles = useStyles();
  const { targetExam } = useCurrentUser();
  const studySummary = useStudySummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable onPress={() => setIsSheetOpen(true)} style={styles.pill}>
        <IconTile
          round
          icon={Target}
          size={32}
          color="accent"
          iconColor="onAccent"
        />
        <Stack flex={1} gap={0}>
          <Text variant="label" weight="bold" style={styles.title}>
            {t(`header.goal.${targetExam}`)}
          </Text>
          <Text
            variant="micro"
            weight="medium"
            color="textSecondary"
            numberOfLines={2}
          >
            {studySummary}
          </Text>
        </Stack>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <OptionSheet
        visible={isSheetOpen}
        title={t('header.goalSheet')}
        options={TARGET_EXAMS.map(value => ({
          value,
          label: `${t(`auth:profile.exam.${value}`)} · ${t(`auth:profile.examSubtitle.${value}`)}`,
        }))}
        value={targetExam}
        onChange={changeTargetExam}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  pill: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    paddingLeft: 5,
    paddingRight: 10,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { lineHeight: 17 },
}));
