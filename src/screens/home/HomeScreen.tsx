import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaTiles } from '../../components/home/AreaTiles';
import { BannerCarousel } from '../../components/home/BannerCarousel';
import { DrawerMenu } from '../../components/home/DrawerMenu';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeSkeleton } from '../../components/home/HomeSkeleton';
import { LastScoreCard } from '../../components/home/LastScoreCard';
import { NewestOffers } from '../../components/home/NewestOffers';
import { StreakCard } from '../../components/home/StreakCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  HighlightedTitle,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Stack,
} from '../../components/ui';
import { useHome } from '../../hooks/queries/useHome';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';

/** An asterisk in the name would be read as a highlight marker. */
function getFirstName(displayName: string): string {
  return displayName.replace(/\*/g, '').trim().split(/\s+/)[0];
}

function isFirstVisit({
  user,
  openAttempt,
  reading,
  lastScore,
  dueCardCount,
}: Schemas['Home']): boolean {
  return (
    user.streakDays <= 1 &&
    !openAttempt &&
    !reading &&
    !lastScore &&
    dueCardCount === 0
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const { displayName } = useCurrentUser();
  const isOnline = useIsOnline();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const query = useHome();
  const home = query.data;
  useRefetchOnFocus(query);

  return (
    <Screen
      onRefresh={isOnline ? query.refetch : undefined}
      header={
        <HomeHeader
          unreadCount={home?.unreadNotificationCount ?? 0}
          onOpenMenu={() => setIsDrawerOpen(true)}
        />
      }
    >
      <HighlightedTitle
        text={t(home && isFirstVisit(home) ? 'firstGreeting' : 'greeting', {
          name: getFirstName(displayName),
        })}
      />
      <QueryBoundary compact query={query} skeleton={<HomeSkeleton />}>
        {data => (
          <Stack gap={spacing.sm}>
            <BannerCarousel home={data} />
            <Row align="stretch">
              <StreakCard
                dayCount={data.user.streakDays}
                activeDates={data.activeDates}
              />
              <LastScoreCard score={data.lastScore} />
            </Row>
          </Stack>
        )}
      </QueryBoundary>
      <AreaTiles />
      <ListGroup>
        <ListRow
          icon={MessagesSquare}
          tint="tintForum"
          title={t('forum.title')}
          subtitle={t('forum.subtitle')}
          onPress={() => navigation.navigate('Forum')}
        />
      </ListGroup>
      {home && <NewestOffers offers={home.newestOffers} />}
      <DrawerMenu
        visible={isDrawerOpen}
        home={home}
        onClose={() => setIsDrawerOpen(false)}
      />
    </Screen>
  );
}
