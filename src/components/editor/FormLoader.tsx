import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../QueryBoundary';
import { Screen, ScreenHeader, SkeletonList } from '../ui';

/** The screen of a form whose item is loading, or failed to load. */
export function FormLoader({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      background="flat"
      header={<ScreenHeader onBack={navigation.goBack} title={title} />}
    >
      <QueryBoundary query={query} skeleton={<SkeletonList variant="text" />}>
        {null}
      </QueryBoundary>
    </Screen>
  );
}
