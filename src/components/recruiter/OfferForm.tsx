import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveOffer } from '../../hooks/queries/useOffers';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { CONTRACT_TYPES } from '../jobs/contractTypes';
import {
  Button,
  FormChips,
  FormDateField,
  FormTextField,
  Notice,
  Screen,
  SectionHeader,
  showToast,
} from '../ui';
import {
  createOfferValues,
  getFutureDay,
  MAX_DESCRIPTION_LENGTH,
  MAX_LIFETIME_DAYS,
  offerSchema,
  REMOTE_POLICIES,
} from './offerSchema';

interface OfferFormProps {
  header: ReactElement;
  /** With an `id`, the form edits that offer. Otherwise it prefills a new one. */
  offer: Partial<Schemas['Offer']>;
}

export function OfferForm({ header, offer }: OfferFormProps): ReactElement {
  const { t } = useTranslation(['recruiter', 'jobs', 'common']);
  const navigation = useNavigation();
  const saveOffer = useSaveOffer(offer.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: createOfferValues(offer),
  });
  const { allowLeave } = useLeaveGuard(formState.isDirty);

  function leaveForm(saved: Schemas['Offer']): void {
    if (saved.state === 'pending') {
      showToast(t('form.submitted'), { tone: 'success' });
    }
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footerVariant="bar"
      footer={
        <>
          {saveOffer.error && (
            <Notice
              tone="danger"
              message={describeError(saveOffer.error, 'recruiter')}
            />
          )}
          <Button
            label={t('form.submit')}
            loading={saveOffer.isPending}
            onPress={handleSubmit(values =>
              saveOffer.mutate(values, { onSuccess: leaveForm }),
            )}
          />
        </>
      }
    >
      {offer.state === 'published' && (
        <Notice tone="info" message={t('form.publishedNotice')} />
      )}
      {offer.rejectionReason ? (
        <Notice
          tone="danger"
          title={t('offer.reason')}
          message={offer.rejectionReason}
        />
      ) : null}
      <SectionHeader title={t('form.roleSection')} />
      <FormTextField control={control} name="title" label={t('form.title')} />
      <FormTextField
        control={control}
        name="profession"
        label={t('jobs:offer.profession')}
        placeholder={t('form.professionPlaceholder')}
      />
      <FormTextField
        control={control}
        name="companyName"
        label={t('form.companyName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="city"
        label={t('jobs:city.title')}
        autoCapitalize="words"
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        minLineCount={6}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <SectionHeader title={t('form.termsSection')} />
      <FormChips
        control={control}
        name="contractType"
        label={t('form.contractType')}
        options={CONTRACT_TYPES.map(value => ({
          value,
          label: t(`common:contractType.${value}`),
        }))}
      />
      <FormChips
        control={control}
        name="remotePolicy"
        label={t('jobs:offer.remotePolicy')}
        options={REMOTE_POLICIES.map(value => ({
          value,
          label: t(`jobs:remotePolicy.${value}`),
        }))}
      />
      <FormTextField
        optional
        control={control}
        name="pay"
        label={t('jobs:offer.pay')}
        placeholder={t('form.payPlaceholder')}
      />
      <FormTextField
        optional
        control={control}
        name="duration"
        label={t('jobs:offer.duration')}
        placeholder={t('form.durationPlaceholder')}
      />
      <FormDateField
        optional
        control={control}
        name="startDate"
        label={t('form.startDate')}
        min={getFutureDay(0)}
      />
      <FormDateField
        control={control}
        name="expiresOn"
        label={t('form.expiresOn')}
        min={getFutureDay(0)}
        max={getFutureDay(MAX_LIFETIME_DAYS)}
      />
    </Screen>
  );
}
