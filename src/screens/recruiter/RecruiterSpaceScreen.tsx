import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyListings } from '../../components/housing/MyListings';
import { OwnOffers } from '../../components/recruiter/OwnOffers';
import { RecruiterRequest } from '../../components/recruiter/RecruiterRequest';
import { Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const SEGMENTS = ['offers', 'listings'] as const;

export function RecruiterSpaceScreen({
  navigation,
}: ScreenProps<'RecruiterSpace'>): ReactElement {
  const { t } = useTranslation('recruiter');
  const { role } = useCurrentUser();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('offers');
  if (role === 'student') {
    return <RecruiterRequest />;
  }
  return (
    <Screen
      scroll={false}
      gap={spacing.sm}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t(
            role === 'editor' ? 'space.editorTitle' : 'space.title',
          )}
        />
      }
    >
      {role === 'recruiter' && (
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`space.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      )}
      {segment === 'offers' ? <OwnOffers /> : <MyListings />}
    </Screen>
  );
}
