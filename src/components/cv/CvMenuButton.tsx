import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addTitleSuffix, type LocalCv } from '../../services/cv/cvContent';
import { createCv, deleteCv, updateCv } from '../../services/cv/cvWrites';
import {
  ActionSheet,
  confirm,
  IconButton,
  OptionSheet,
  showToast,
} from '../ui';
import { CvRenameSheet } from './CvRenameSheet';
import { reportCvError } from './reportCvError';

interface CvMenuButtonProps {
  cv: LocalCv;
  variant?: 'surface' | 'plain';
  onDeleted?(): void;
}

/** Opens the actions on a whole CV: rename, language, duplicate and delete. */
export function CvMenuButton({
  cv,
  variant,
  onDeleted,
}: CvMenuButtonProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'language'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function duplicateCv(): Promise<void> {
    await createCv({
      ...cv,
      title: addTitleSuffix(cv.title, t('actions.copySuffix')),
    });
    showToast(t('actions.duplicated'), { tone: 'success' });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage', { title: cv.title }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteCv(cv);
      onDeleted?.();
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('list.actions', { title: cv.title })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={cv.title}
        actions={[
          {
            label: t('actions.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('actions.language'),
            description: t(`languages.${cv.language}`),
            icon: Languages,
            onPress: () => setOpenSheet('language'),
          },
          {
            label: t('actions.duplicate'),
            icon: Copy,
            onPress: () => duplicateCv().catch(reportCvError),
          },
          {
            label: t('common:actions.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => confirmDeletion().catch(reportCvError),
          },
        ]}
      />
      <CvRenameSheet
        cv={cv}
        visible={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'language'}
        onClose={closeSheet}
        title={t('actions.languageHint')}
        options={(['fr', 'en'] as const).map(value => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={cv.language}
        onChange={language =>
          updateCv(cv.id, content => ({ ...content, language })).catch(
            reportCvError,
          )
        }
      />
    </>
  );
}
