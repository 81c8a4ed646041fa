import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfPreview } from '../../components/cv/PdfPreview';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { usePdfFile, useSharePdf } from '../../hooks/queries/usePdfFile';
import type { ScreenProps } from '../../navigation/types';
import { createCvFileName } from '../../services/pdfFiles';

export function ApplicationPdfScreen({
  navigation,
  route,
}: ScreenProps<'ApplicationPdf'>): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { path, applicantName } = route.params;
  const query = usePdfFile({ path, fileName: createCvFileName(applicantName) });
  const share = useSharePdf();
  const file = query.data;
  const title = t('pdf.title', { name: applicantName });
  return (
    <Screen
      scroll={false}
      background="flat"
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={title}
          right={
            file && (
              <IconButton
                icon={Share}
                label={t('common:actions.share')}
                loading={share.isPending}
                onPress={() => share.mutate(file)}
              />
            )
          }
        />
      }
    >
      <PdfPreview query={query} label={title} />
    </Screen>
  );
}
