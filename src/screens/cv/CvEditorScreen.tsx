import Eye from 'lucide-react-native/icons/eye';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CvBoundary } from '../../components/cv/CvBoundary';
import { CvMenuButton } from '../../components/cv/CvMenuButton';
import { CvStatus } from '../../components/cv/CvStatus';
import { SectionList } from '../../components/cv/SectionList';
import { TemplatePicker } from '../../components/cv/TemplatePicker';
import {
  BottomSheet,
  Button,
  Row,
  Screen,
  ScreenHeader,
  Stack,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function CvEditorScreen({
  navigation,
  route,
}: ScreenProps<'CvEditor'>): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { cvId } = route.params;
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const closeTemplateSheet = (): void => setIsTemplateSheetOpen(false);

  return (
    <CvBoundary cvId={cvId}>
      {cv => (
        <Screen
          gap={spacing.sm}
          header={
            <ScreenHeader
              onBack={navigation.goBack}
              title={cv.title}
              subtitle={<CvStatus cv={cv} />}
              right={<CvMenuButton cv={cv} onDeleted={navigation.goBack} />}
            />
          }
          footerVariant="bar"
          footer={
            <Row gap={spacing.xs}>
              <Stack flex={1}>
                <Button
                  variant="tonal"
                  icon={LayoutTemplate}
                  label={t('editor.template')}
                  onPress={() => setIsTemplateSheetOpen(true)}
                />
              </Stack>
              <Stack flex={1}>
                <Button
                  icon={Eye}
                  label={t('preview.title')}
                  onPress={() => navigation.navigate('CvPreview', { cvId })}
                />
              </Stack>
            </Row>
          }
        >
          <SectionList cv={cv} />
          <BottomSheet
            visible={isTemplateSheetOpen}
            onClose={closeTemplateSheet}
            title={t('editor.template')}
            footer={
              <Button
                label={t('common:actions.done')}
                onPress={closeTemplateSheet}
              />
            }
          >
            <TemplatePicker cv={cv} />
          </BottomSheet>
        </Screen>
      )}
    </CvBoundary>
  );
}
