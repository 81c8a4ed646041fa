import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import FileUser from 'lucide-react-native/icons/file-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Card, ListGroup, ListRow, SectionHeader, Text } from '../ui';

/** What was sent, as both the applicant and the recruiter see it. */
export function ApplicationContent({
  application,
}: {
  application: Schemas['Application'];
}): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const { applicant, cvPdfUrl, offerId, message } = application;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileUser}
          tint="tintCv"
          title={t('application.openCv')}
          subtitle={t('application.cvSubtitle', {
            date: formatDate(application.createdAt),
          })}
          onPress={() =>
            navigation.navigate('ApplicationPdf', {
              path: cvPdfUrl,
              applicantName: applicant.displayName,
            })
          }
        />
        <ListRow
          icon={BriefcaseBusiness}
          tint="tintJobs"
          title={t('application.viewOffer')}
          subtitle={application.offer.title}
          onPress={() => navigation.navigate('OfferDetail', { offerId })}
        />
      </ListGroup>
      {message !== '' && (
        <Card gap={spacing.xs}>
          <SectionHeader title={t('apply.message')} />
          <Text selectable>{message}</Text>
        </Card>
      )}
    </>
  );
}
