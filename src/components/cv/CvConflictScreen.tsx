import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import { addTitleSuffix, type LocalCv } from '../../services/cv/cvContent';
import { createCv, discardConflict, saveCv } from '../../services/cv/cvWrites';
import type { CvConflict } from '../../services/cv/localCvs';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';
import { Button, confirm, Notice, Screen, ScreenHeader, Text } from '../ui';
import { CvVersionCard } from './CvVersionCard';
import { reportCvError } from './reportCvError';

interface CvConflictScreenProps {
  conflict: CvConflict;
  /** The server's version, absent if the CV was deleted. */
  storedCv?: LocalCv;
}

export function CvConflictScreen({
  conflict,
  storedCv,
}: CvConflictScreenProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { content, error } = conflict;
  const isEditedElsewhere = ['cvConflict', 'notFound'].includes(error.code);
  const resolution = useMutation({
    mutationFn: (resolve: () => Promise<void>) => resolve(),
    onError: reportCvError,
  });

  function confirmDiscard(message: string): Promise<boolean> {
    return confirm({
      title: t('conflict.discardTitle'),
      message,
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    });
  }

  // Each choice stores the content to keep before it discards the refused save.
  async function keepAsNewCv(): Promise<void> {
    const isTitleTaken = storedCv?.title === content.title;
    await createCv({
      ...content,
      title: isTitleTaken
        ? addTitleSuffix(content.title, t('conflict.copySuffix'))
        : content.title,
    });
    await discardConflict(conflict);
    navigation.popTo('Tabs', { screen: 'Cv' });
  }

  async function keepLocal(): Promise<void> {
    if (storedCv && (await confirmDiscard(t('conflict.discardRemote')))) {
      await saveCv(storedCv, content);
      await discardConflict(conflict);
    }
  }

  async function discardLocal(): Promise<void> {
    if (await confirmDiscard(t('conflict.discardLocal'))) {
      await discardConflict(conflict);
      if (!storedCv) {
        navigation.popTo('Tabs', { screen: 'Cv' });
      }
    }
  }

  return (
    <Screen
      gap={spacing.md}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={
            storedCv ? t('conflict.title') : t('conflict.orphanTitle')
          }
        />
      }
      footer={
        <Button
          label={storedCv ? t('conflict.keepBoth') : t('conflict.restore')}
          disabled={resolution.isPending}
          onPress={() => resolution.mutate(keepAsNewCv)}
        />
      }
    >
      <Text color="textSecondary">
        {storedCv ? t('conflict.message') : t('conflict.orphanMessage')}
      </Text>
      {!isEditedElsewhere && (
        <Notice tone="danger" message={describeError(error, 'cv')} />
      )}
      <CvVersionCard
        heading={t('conflict.local')}
        cv={content}
        otherCv={storedCv}
        actionLabel={
          storedCv ? t('conflict.keepLocal') : t('common:discard.confirm')
        }
        disabled={resolution.isPending}
        onAction={() => resolution.mutate(storedCv ? keepLocal : discardLocal)}
      />
      {storedCv && (
        <CvVersionCard
          heading={t('conflict.remote')}
          cv={storedCv}
          otherCv={content}
          actionLabel={t('conflict.keepRemote')}
          disabled={resolution.isPending}
          onAction={() => resolution.mutate(discardLocal)}
        />
      )}
    </Screen>
  );
}
