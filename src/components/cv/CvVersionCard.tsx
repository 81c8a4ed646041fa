import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvContent } from '../../services/cv/cvContent';
import { spacing } from '../../theme';
import { Button, Card, Stack, Text } from '../ui';
import { listCvDifferences } from './listCvDifferences';

interface CvVersionCardProps {
  heading: string;
  cv: CvContent;
  otherCv?: CvContent;
  actionLabel: string;
  disabled: boolean;
  onAction(): void;
}

/** Shows what only one version of a CV contains. */
export function CvVersionCard({
  heading,
  cv,
  otherCv,
  actionLabel,
  disabled,
  onAction,
}: CvVersionCardProps): ReactElement {
  const { t } = useTranslation('cv');
  const differences = listCvDifferences(cv, otherCv, t);
  return (
    <Card gap={spacing.sm}>
      <Text role="heading" variant="headline">
        {heading}
      </Text>
      {differences.length === 0 && (
        <Text color="textSecondary">{t('conflict.noAddition')}</Text>
      )}
      {differences.map(({ label, text }, index) => (
        <Stack key={index} gap={2}>
          <Text variant="overline" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{text || t('conflict.absent')}</Text>
        </Stack>
      ))}
      <Button
        small
        variant="tonal"
        label={actionLabel}
        disabled={disabled}
        onPress={onAction}
      />
    </Card>
  );
}
