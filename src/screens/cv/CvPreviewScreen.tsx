import { useIsFocused, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CvBoundary } from '../../components/cv/CvBoundary';
import { PdfPreview } from '../../components/cv/PdfPreview';
import { TemplatePicker } from '../../components/cv/TemplatePicker';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/ui';
import { useCvPdf, useExportCv } from '../../hooks/queries/useCvFiles';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppNavigation, ScreenProps } from '../../navigation/types';
import { findMissingSection, type LocalCv } from '../../services/cv/cvContent';
import { spacing } from '../../theme';

export function CvPreviewScreen({
  route,
}: ScreenProps<'CvPreview'>): ReactElement {
  return (
    <CvBoundary cvId={route.params.cvId}>
      {cv => <Preview cv={cv} />}
    </CvBoundary>
  );
}

function Preview({ cv }: { cv: LocalCv }): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const missingSection = findMissingSection(cv);
  const query = useCvPdf(cv, isFocused && !missingSection);
  const exportMutation = useExportCv();
  const [pageCount, setPageCount] = useState<number>();
  const omittedCharacters = query.data?.omittedCharacters;
  const isPdfShown = !missingSection && (isOnline || query.data !== undefined);

  function openMissingSection(): void {
    if (missingSection === 'identity') {
      navigation.navigate('CvIdentity', { cvId: cv.id });
    } else {
      navigation.navigate('CvItem', { cvId: cv.id, sectionType: 'education' });
    }
  }

  return (
    <Screen
      background="flat"
      scroll={!isPdfShown}
      gap={spacing.sm}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={t('preview.title')}
          right={
            query.data && pageCount ? (
              <Text variant="label">
                {t('preview.pageCount', { count: pageCount })}
              </Text>
            ) : null
          }
        />
      }
      footerVariant="panel"
      footer={
        <Stack gap={spacing.md}>
          <TemplatePicker cv={cv} />
          <Button
            icon={Share}
            label={t('preview.export')}
            disabled={missingSection !== undefined || !isOnline}
            disabledReason={
              missingSection
                ? t(`status.${missingSection}`)
                : t('common:errors.offline')
            }
            loading={exportMutation.isPending}
            onPress={() => exportMutation.mutate(cv)}
          />
        </Stack>
      }
    >
      {omittedCharacters && (
        <Notice
          tone="danger"
          title={t('preview.omittedTitle')}
          message={t('preview.omittedMessage', {
            characters: omittedCharacters,
          })}
        />
      )}
      {isPdfShown && (
        <PdfPreview
          query={query}
          label={t('preview.document', { title: cv.title })}
          onLoad={setPageCount}
        />
      )}
      {missingSection && (
        <EmptyState
          compact
          illustration="emptyCv"
          title={t('blocked.title')}
          message={t(`blocked.${missingSection}`)}
          actionLabel={t(`blocked.${missingSection}Action`)}
          onAction={openMissingSection}
        />
      )}
      {!missingSection && !isPdfShown && (
        <EmptyState
          compact
          illustration="offline"
          title={t('common:states.offlineTitle')}
          message={t('preview.offline')}
        />
      )}
    </Screen>
  );
}
