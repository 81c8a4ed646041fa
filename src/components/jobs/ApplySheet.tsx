import { useNavigation } from '@react-navigation/native';
import FileUser from 'lucide-react-native/icons/file-user';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApply } from '../../hooks/queries/useApplications';
import { useCvs } from '../../hooks/queries/useCvs';
import { useDraft } from '../../hooks/useDraft';
import type { AppNavigation } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { isCvExportable } from '../../services/cv/cvContent';
import { describeError } from '../../services/describeError';
import { countCodePoints } from '../../utils/textSchema';
import { QueryBoundary } from '../QueryBoundary';
import {
  BottomSheet,
  Button,
  EmptyState,
  Notice,
  showToast,
  SkeletonList,
  TextField,
} from '../ui';
import { CvChoice } from './CvChoice';

const MAX_MESSAGE_LENGTH = 1000;

interface ApplySheetProps {
  offerId: string;
  visible: boolean;
  onClose(): void;
}

/** The message is a draft of the offer, so it survives a refusal, a closed sheet and a restart. */
export function ApplySheet({
  offerId,
  visible,
  onClose,
}: ApplySheetProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const cvsQuery = useCvs();
  const apply = useApply();
  const message = useDraft(`application/${offerId}`, '');
  const [chosenCvId, setChosenCvId] = useState<string>();
  const cvs = cvsQuery.data ?? [];
  const cv =
    cvs.find(({ id }) => id === chosenCvId) ??
    cvs.find(isCvExportable) ??
    cvs.at(0);
  const isTooLong = countCodePoints(message.value) > MAX_MESSAGE_LENGTH;

  function closeSheet(): void {
    if (apply.isError) {
      apply.reset();
    }
    onClose();
  }

  function createCv(): void {
    closeSheet();
    navigation.popTo('Tabs', { screen: 'Cv' });
  }

  function editCv(cvId: string): void {
    closeSheet();
    navigation.navigate('CvEditor', { cvId });
  }

  function sendApplication(cvId: string): void {
    apply.mutate(
      { offerId, cvId, message: message.value },
      {
        onSuccess: () => {
          message.clear();
          onClose();
          showToast(t('apply.sent'), { tone: 'success' });
        },
      },
    );
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title={t('apply.title')}
      footer={
        cv &&
        (isCvExportable(cv) ? (
          <>
            {apply.error && (
              <Notice
                tone="danger"
                message={describeError(apply.error, 'jobs')}
                actionLabel={t('apply.editCv')}
                onAction={
                  hasErrorCode(apply.error, 'cvUnsupportedCharacters')
                    ? () => editCv(cv.id)
                    : undefined
                }
              />
            )}
            <Button
              icon={Send}
              label={t('apply.submit')}
              loading={apply.isPending}
              disabled={isTooLong}
              onPress={() => sendApplication(cv.id)}
            />
          </>
        ) : (
          <>
            <Notice tone="accent" message={t('apply.incompleteMessage')} />
            <Button label={t('apply.editCv')} onPress={() => editCv(cv.id)} />
          </>
        ))
      }
    >
      <QueryBoundary
        compact
        query={cvsQuery}
        skeleton={<SkeletonList count={2} />}
      >
        {cv ? (
          <>
            <CvChoice cvs={cvs} selectedId={cv.id} onSelect={setChosenCvId} />
            <TextField
              optional
              multiline
              minLineCount={3}
              label={t('apply.message')}
              placeholder={t('apply.messagePlaceholder')}
              maxLength={MAX_MESSAGE_LENGTH}
              error={
                isTooLong
                  ? t('common:validation.tooLong', { max: MAX_MESSAGE_LENGTH })
                  : undefined
              }
              value={message.value}
              onChangeText={message.setValue}
            />
          </>
        ) : (
          <EmptyState
            compact
            icon={FileUser}
            tint="tintCv"
            title={t('apply.noCvTitle')}
            message={t('apply.noCvMessage')}
            actionLabel={t('apply.createCv')}
            onAction={createCv}
          />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
}
