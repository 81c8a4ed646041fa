import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CvBoundary } from '../../components/cv/CvBoundary';
import { CvFormScreen } from '../../components/cv/CvFormScreen';
import { CvPhotoField } from '../../components/cv/CvPhotoField';
import {
  applyIdentityValues,
  getIdentityValues,
  identitySchema,
  MAX_SUMMARY_LENGTH,
} from '../../components/cv/identitySchema';
import { FormTextField } from '../../components/ui';
import { useCvAutosave } from '../../hooks/useCvAutosave';
import type { ScreenProps } from '../../navigation/types';
import type { LocalCv } from '../../services/cv/cvContent';

export function CvIdentityScreen({
  route,
}: ScreenProps<'CvIdentity'>): ReactElement {
  return (
    <CvBoundary isSnapshot cvId={route.params.cvId}>
      {cv => <IdentityForm cv={cv} />}
    </CvBoundary>
  );
}

function IdentityForm({ cv }: { cv: LocalCv }): ReactElement {
  const { t } = useTranslation('cv');
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: getIdentityValues(cv),
    mode: 'onTouched',
  });
  const { control } = form;
  const photoUrl = useWatch({ control, name: 'photoUrl' });
  const autosave = useCvAutosave({
    cv,
    form,
    schema: identitySchema,
    applyValues: values => applyIdentityValues(cv, values),
  });

  return (
    <CvFormScreen title={t('sections.identity')} autosave={autosave}>
      <CvPhotoField
        photoUrl={photoUrl}
        onChange={url => form.setValue('photoUrl', url)}
      />
      <FormTextField
        control={control}
        name="fullName"
        label={t('identity.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('identity.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        optional
        control={control}
        name="headline"
        label={t('identity.headline')}
        placeholder={t('identity.headlinePlaceholder')}
      />
      <FormTextField
        optional
        control={control}
        name="phone"
        label={t('identity.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        optional
        control={control}
        name="city"
        label={t('identity.city')}
        autoCapitalize="words"
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="summary"
        label={t('identity.summary')}
        hint={t('identity.summaryHint')}
        maxLength={MAX_SUMMARY_LENGTH}
      />
      <FormTextField
        optional
        multiline
        minLineCount={2}
        control={control}
        name="links"
        label={t('identity.links')}
        hint={t('identity.linksHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </CvFormScreen>
  );
}
