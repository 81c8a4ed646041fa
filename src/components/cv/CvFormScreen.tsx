import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvAutosave } from '../../hooks/useCvAutosave';
import { spacing } from '../../theme';
import { Button, Screen, ScreenHeader } from '../ui';

interface CvFormScreenProps {
  title: string;
  autosave: CvAutosave;
  headerRight?: ReactNode;
  children: ReactNode;
}

export function CvFormScreen({
  title,
  autosave,
  headerRight,
  children,
}: CvFormScreenProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  return (
    <Screen
      gap={spacing.md}
      header={
        <ScreenHeader
          onBack={autosave.goBack}
          title={title}
          subtitle={t('form.autosave')}
          right={headerRight}
        />
      }
      footer={
        <Button label={t('common:actions.done')} onPress={autosave.submit} />
      }
    >
      {children}
    </Screen>
  );
}
