import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useShareCsv,
  type FileTarget,
} from '../../hooks/queries/useEditorFiles';
import { spacing } from '../../theme';
import { Card, ListGroup, ListRow, Text } from '../ui';

/** What a file of this kind holds, with its template and the export of the stored items. */
export function ImportGuide({ target }: { target: FileTarget }): ReactElement {
  const { t } = useTranslation('editor');
  const sharing = useShareCsv();
  const lacksDeck = target.kind === 'cards' && !target.deckId;
  return (
    <>
      <Card gap={spacing.xs}>
        <Text variant="headline">{t('import.guideTitle')}</Text>
        <Text variant="bodySecondary">{t(`import.guides.${target.kind}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('import.limits')}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          tint="tintCv"
          title={t('import.template')}
          subtitle={t('import.templateHint')}
          disabled={sharing.isPending}
          onPress={() =>
            sharing.mutate({ source: 'template', kind: target.kind })
          }
        />
        <ListRow
          icon={Download}
          tint="tintJobs"
          title={t('export.action')}
          subtitle={t(`export.hints.${target.kind}`)}
          disabled={sharing.isPending || lacksDeck}
          onPress={() => sharing.mutate({ source: 'export', ...target })}
        />
      </ListGroup>
    </>
  );
}
