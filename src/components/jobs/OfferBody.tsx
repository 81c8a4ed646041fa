import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Laptop from 'lucide-react-native/icons/laptop';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import {
  Badge,
  Card,
  HighlightedTitle,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../ui';
import { ContractBadge, StartDateBadge } from './OfferBadges';
import { OfferHeading } from './OfferHeading';

type OfferProps = { offer: Schemas['Offer'] };

export function OfferBody({ offer }: OfferProps): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <>
      <Stack gap={spacing.sm}>
        <OfferHeading
          companyName={offer.companyName}
          title={offer.companyName}
          facts={[t(offer.isImported ? 'offer.imported' : 'offer.verified')]}
        />
        <HighlightedTitle highlight="none" text={offer.title} />
        <Row wrap gap={6}>
          <ContractBadge contractType={offer.contractType} />
          <Badge color="surface" icon={MapPin} label={offer.city} />
          {offer.startDate ? (
            <StartDateBadge
              color="surface"
              startDate={offer.startDate}
              precision="day"
            />
          ) : null}
        </Row>
      </Stack>
      <Stack gap={spacing.xs}>
        <SectionHeader title={t('offer.mission')} />
        <Text selectable color="textSecondary">
          {offer.description}
        </Text>
      </Stack>
      {offer.matchedSkills.length > 0 && (
        <MatchedSkills skills={offer.matchedSkills} />
      )}
      <OfferFacts offer={offer} />
    </>
  );
}

function MatchedSkills({ skills }: { skills: string[] }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <Card gap={spacing.sm}>
      <Stack gap={2}>
        <SectionHeader title={t('offer.skills')} />
        <Text variant="caption" color="textSecondary">
          {t('offer.skillsMessage', { count: skills.length })}
        </Text>
      </Stack>
      <Row wrap gap={6}>
        {skills.map(skill => (
          <Badge key={skill} tone="success" icon={Check} label={skill} />
        ))}
      </Row>
    </Card>
  );
}

function OfferFacts({ offer }: OfferProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate } = useFormat();
  const facts = [
    { icon: Wallet, label: t('offer.pay'), value: offer.pay },
    { icon: Clock, label: t('offer.duration'), value: offer.duration },
    {
      icon: Laptop,
      label: t('offer.remotePolicy'),
      value: t(`remotePolicy.${offer.remotePolicy}`),
    },
    { icon: Tag, label: t('offer.profession'), value: offer.profession },
    {
      icon: CalendarClock,
      label: t('offer.expiresOn'),
      value: formatDate(offer.expiresOn),
    },
  ];
  return (
    <ListGroup>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ icon, label, value }) => (
          <ListRow
            key={label}
            icon={icon}
            tint="tintJobs"
            title={value}
            subtitle={label}
          />
        ))}
    </ListGroup>
  );
}
