import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { PhotoPickerField } from '../media/PhotoPickerField';
import { FormSelectField, FormSwitch, FormTextField, Row, Stack } from '../ui';
import {
  ENERGY_CLASSES,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  type ListingFormOutput,
  type ListingFormValues,
} from './listingSchema';

const NUMBER_FIELD_ROWS = [
  ['rentEuros', 'chargesEuros'],
  ['depositEuros', 'surfaceM2'],
] as const;

interface ListingFieldsProps {
  control: Control<ListingFormValues, unknown, ListingFormOutput>;
  onUploadingChange(isUploading: boolean): void;
}

export function ListingFields({
  control,
  onUploadingChange,
}: ListingFieldsProps): ReactElement {
  const { t } = useTranslation('housing');
  const { field: photoUrls } = useController({ control, name: 'photoUrls' });
  const classOptions = [
    ...ENERGY_CLASSES.map(value => ({
      value,
      label: t('detail.class', { value }),
    })),
    { value: 'exempt', label: t('detail.noClass') },
  ];

  return (
    <Stack gap={spacing.lg}>
      <PhotoPickerField
        optional
        label={t('form.photos')}
        value={photoUrls.value}
        onChange={photoUrls.onChange}
        maxCount={MAX_PHOTO_COUNT}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('form.city')}
        icon={MapPin}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      {NUMBER_FIELD_ROWS.map(names => (
        <Row key={names[0]} align="flex-start" gap={spacing.sm}>
          {names.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`form.${name}`)}
              hint={t(`form.hint.${name}`)}
              inputMode="numeric"
              style={styles.column}
            />
          ))}
        </Row>
      ))}
      <FormSwitch
        control={control}
        name="isFurnished"
        label={t('detail.furnished')}
      />
      <FormSelectField
        control={control}
        name="energyClass"
        label={t('energyClass')}
        options={classOptions}
      />
      <FormSelectField
        control={control}
        name="climateClass"
        label={t('climateClass')}
        options={classOptions}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.hint.description')}
        multiline
        minLineCount={5}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
