import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportGuide } from '../../components/editor/ImportGuide';
import { ImportReportView } from '../../components/editor/ImportReportView';
import { ImportTargetFields } from '../../components/editor/ImportTargetFields';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../components/ui';
import {
  useImportFile,
  type FileTarget,
} from '../../hooks/queries/useEditorFiles';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { isTransientError } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';

export function ImportScreen({
  navigation,
  route,
}: ScreenProps<'EditorImport'>) {
  const { t } = useTranslation(['editor', 'common']);
  const { documentPicker } = usePlatform();
  const initialDeckId = route.params?.deckId;
  const [target, setTarget] = useState<FileTarget>({
    kind: initialDeckId ? 'cards' : 'questions',
    deckId: initialDeckId,
  });
  const upload = useImportFile();
  const { variables: request, data: report, error } = upload;

  async function pickFile(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument('table');
      if (file) {
        upload.mutate({ ...target, file, dryRun: true });
      }
    } catch (pickerError) {
      showToast(describeError(pickerError), { tone: 'danger' });
    }
  }

  function openImportedItems(): void {
    if (target.kind === 'questions') {
      navigation.replace('EditorQuestions');
    } else if (target.kind === 'cards' && target.deckId) {
      navigation.popTo('EditorDeck', { deckId: target.deckId });
    } else {
      navigation.replace('RecruiterSpace');
    }
  }

  function renderMainButton(): ReactNode {
    if (request && report?.errorCount === 0) {
      return request.dryRun ? (
        <Button
          label={t('import.submit', { count: report.rowCount })}
          onPress={() => upload.mutate({ ...request, dryRun: false })}
        />
      ) : (
        <Button
          label={t(`import.open.${target.kind}`)}
          onPress={openImportedItems}
        />
      );
    }
    if (request && isTransientError(error)) {
      return (
        <Button
          label={t('common:actions.retry')}
          onPress={() => upload.mutate(request)}
        />
      );
    }
    const lacksDeck = target.kind === 'cards' && !target.deckId;
    return (
      <Button
        icon={FileUp}
        label={t(request ? 'import.pickAgain' : 'import.pick')}
        loading={upload.isPending}
        disabled={lacksDeck}
        disabledReason={t('import.pickDeckFirst')}
        onPress={pickFile}
      />
    );
  }

  return (
    <Screen
      gap={spacing.md}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('import.title')}
        />
      }
      footer={renderMainButton()}
    >
      {request ? (
        <ListGroup>
          <ListRow
            icon={FileSpreadsheet}
            tint="tintCv"
            title={request.file.name}
            subtitle={t(`import.kinds.${request.kind}`)}
            actions={
              <IconButton
                icon={X}
                variant="plain"
                label={t('import.restart')}
                disabled={upload.isPending}
                onPress={upload.reset}
              />
            }
          />
        </ListGroup>
      ) : (
        <>
          <ImportTargetFields target={target} onChange={setTarget} />
          <ImportGuide target={target} />
        </>
      )}
      {upload.isPending && (
        <>
          <ProgressBar value={upload.progress} label={t('media.uploading')} />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            aria-live="polite"
          >
            {t(request?.dryRun ? 'import.checking' : 'import.importing')}
          </Text>
        </>
      )}
      {error && (
        <Notice tone="danger" message={describeError(error, 'editor')} />
      )}
      {request && report && (
        <ImportReportView report={report} isDryRun={request.dryRun} />
      )}
    </Screen>
  );
}
