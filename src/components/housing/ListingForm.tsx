import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveListing, type Listing } from '../../hooks/queries/useHousing';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { describeError } from '../../services/describeError';
import { Button, Notice, Screen, ScreenHeader, showToast } from '../ui';
import { ListingFields } from './ListingFields';
import {
  listingSchema,
  toFormValues,
  type ListingFormOutput,
  type ListingFormValues,
} from './listingSchema';

interface ListingFormProps {
  /** Absent for a new listing. */
  listing?: Listing;
  onClose(): void;
}

export function ListingForm({
  listing,
  onClose,
}: ListingFormProps): ReactElement {
  const { t } = useTranslation('housing');
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm<
    ListingFormValues,
    unknown,
    ListingFormOutput
  >({
    resolver: zodResolver(listingSchema),
    defaultValues: toFormValues(listing),
  });
  const { allowLeave } = useLeaveGuard(formState.isDirty || isUploading);
  const saving = useSaveListing(listing?.id);
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  function submitListing(input: ListingFormOutput): void {
    saving.mutate(input, {
      onSuccess: () => {
        showToast(t('form.submitted'), { tone: 'success' });
        allowLeave();
        onClose();
      },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          onClose={onClose}
          title={t(listing ? 'form.editTitle' : 'form.createTitle')}
        />
      }
      footerVariant="bar"
      footer={
        <>
          {hasFieldErrors && (
            <Notice tone="danger" message={t('form.hasErrors')} />
          )}
          {saving.error && !hasFieldErrors && (
            <Notice tone="danger" message={describeError(saving.error)} />
          )}
          <Button
            label={t('form.submit')}
            loading={saving.isPending}
            disabled={isUploading}
            disabledReason={t('form.uploading')}
            onPress={handleSubmit(submitListing)}
          />
        </>
      }
    >
      {listing?.state === 'rejected' && (
        <Notice
          tone="danger"
          title={t('own.rejectionReason')}
          message={listing.rejectionReason}
        />
      )}
      {listing?.state === 'published' && (
        <Notice tone="accent" message={t('form.returnsToPending')} />
      )}
      <ListingFields control={control} onUploadingChange={setIsUploading} />
    </Screen>
  );
}
