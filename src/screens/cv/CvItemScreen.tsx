import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CvBoundary } from '../../components/cv/CvBoundary';
import { CvFormScreen } from '../../components/cv/CvFormScreen';
import {
  createItem,
  getItemValues,
  getMaxDescriptionLength,
  itemSchema,
} from '../../components/cv/itemSchema';
import { LanguageFields } from '../../components/cv/LanguageFields';
import { PeriodFields } from '../../components/cv/PeriodFields';
import { confirm, FormTextField, IconButton } from '../../components/ui';
import { useCvAutosave } from '../../hooks/useCvAutosave';
import type { ScreenProps } from '../../navigation/types';
import {
  getItems,
  replaceItems,
  setItem,
  type CvSectionType,
  type LocalCv,
} from '../../services/cv/cvContent';

export function CvItemScreen({ route }: ScreenProps<'CvItem'>): ReactElement {
  const { cvId, sectionType, itemIndex } = route.params;
  return (
    <CvBoundary isSnapshot cvId={cvId}>
      {cv => <ItemForm cv={cv} type={sectionType} itemIndex={itemIndex} />}
    </CvBoundary>
  );
}

interface ItemFormProps {
  cv: LocalCv;
  type: CvSectionType;
  itemIndex?: number;
}

function ItemForm({ cv, type, itemIndex }: ItemFormProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const items = getItems(cv, type);
  const index = Math.min(itemIndex ?? items.length, items.length);
  const isDated = type === 'education' || type === 'experience';
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: getItemValues(items[index]),
    mode: 'onTouched',
  });
  const { control } = form;
  const otherTexts = useWatch({
    control,
    name: ['title', 'organization', 'city'],
  });
  const autosave = useCvAutosave({
    cv,
    form,
    schema: itemSchema,
    applyValues: values => setItem(cv, type, index, createItem(values)),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.deleteTitle'),
      message: t('item.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await autosave.leaveWith(
        replaceItems(
          cv,
          type,
          items.filter(item => item !== items[index]),
        ),
      );
    }
  }

  return (
    <CvFormScreen
      title={t(`sections.${type}`)}
      autosave={autosave}
      headerRight={
        index < items.length && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('item.delete')}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t(`item.${type}.title`)}
        placeholder={t(`item.${type}.placeholder`)}
      />
      {isDated && (
        <>
          <FormTextField
            optional
            control={control}
            name="organization"
            label={t(`item.${type}.organization`)}
          />
          <FormTextField
            optional
            control={control}
            name="city"
            label={t('identity.city')}
            autoCapitalize="words"
          />
          <PeriodFields
            control={control}
            precision={type === 'education' ? 'year' : 'month'}
          />
        </>
      )}
      {type === 'languages' && <LanguageFields form={form} />}
      <FormTextField
        optional
        multiline
        minLineCount={isDated ? 5 : 2}
        control={control}
        name="description"
        label={t(`item.${type}.description`)}
        hint={t(`item.${type}.hint`)}
        maxLength={getMaxDescriptionLength(otherTexts)}
      />
    </CvFormScreen>
  );
}
