import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useOperator } from '../../hooks/queries/useLegal';
import { spacing } from '../../theme';
import { openExternalUrl } from '../premium/openExternalUrl';
import { QueryBoundary } from '../QueryBoundary';
import { Button, Card, Skeleton, Text } from '../ui';

/** The operator's address, and a button that starts an e-mail about `topic`. */
export function ContactCard({ topic }: { topic: 'general' | 'ad' }) {
  const { t } = useTranslation('settings');
  const operatorQuery = useOperator();
  const subject = encodeURIComponent(t(`contact.${topic}.subject`));
  return (
    <Card gap={spacing.sm}>
      <Text role="heading" variant="headline">
        {t(`contact.${topic}.title`)}
      </Text>
      <Text variant="bodySecondary" color="textSecondary">
        {t(`contact.${topic}.message`)}
      </Text>
      <QueryBoundary
        compact
        query={operatorQuery}
        skeleton={<Skeleton height={76} />}
      >
        {({ contactEmail }) => (
          <>
            <Text selectable variant="bodyStrong">
              {contactEmail}
            </Text>
            <Button
              small
              icon={Mail}
              label={t('contact.write')}
              onPress={() =>
                openExternalUrl(
                  `mailto:${contactEmail}?subject=${subject}`,
                  t('contact.noMailApp'),
                )
              }
            />
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}
