import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { createUuid } from '../../utils/uuid';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export type Listing = Schemas['HousingListing'];

export interface HousingFilters {
  /** The empty string stands for every city. */
  city: string;
  maxRent: number | null;
}

const LIST_KEY = ['housing', 'list'];

function getListingKey(id: string): unknown[] {
  return ['housing', 'detail', id];
}

export function useHousingSearch({
  city,
  maxRent,
}: HousingFilters): PagedQuery<Schemas['HousingSearchPage']> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, { city, maxRent }],
    fetchPage: (cursor, signal) =>
      api.get('/housing-listings', {
        query: {
          city: city || undefined,
          maxRent: maxRent ?? undefined,
          cursor,
        },
        signal,
      }),
  });
}

export function useOwnListings(): PagedQuery<Schemas['HousingListingPage']> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/me/housing-listings', { query: { cursor }, signal }),
  });
}

/** Looks in every cached list too, so that a listing opens at once and offline. */
export function findCachedListing(id: string): Listing | undefined {
  return (
    queryClient.getQueryData<Listing>(getListingKey(id)) ??
    queryClient
      .getQueriesData<InfiniteData<Schemas['HousingListingPage']>>({
        queryKey: LIST_KEY,
      })
      .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
      .find(listing => listing.id === id)
  );
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery<Listing>({
    queryKey: getListingKey(id),
    queryFn: ({ signal }) =>
      api.get('/housing-listings/{id}', { params: { id }, signal }),
    placeholderData: () => findCachedListing(id),
  });
}

function storeListing(listing: Listing): void {
  queryClient.setQueryData(getListingKey(listing.id), listing);
  queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

/** Creates a listing when `id` is undefined. Saving again after a lost response creates no second one. */
export function useSaveListing(
  id: string | undefined,
): UseMutationResult<Listing, Error, Schemas['HousingListingInput']> {
  const lastAttempt = useRef({ content: '', idempotencyKey: '' });
  return useMutation({
    mutationFn: body => {
      if (id) {
        return api.put('/housing-listings/{id}', { params: { id }, body });
      }
      const content = JSON.stringify(body);
      if (content !== lastAttempt.current.content) {
        lastAttempt.current = { content, idempotencyKey: createUuid() };
      }
      const { idempotencyKey } = lastAttempt.current;
      return api.post('/housing-listings', { body, idempotencyKey });
    },
    onSuccess: storeListing,
  });
}

export function useCloseListing(
  id: string,
): UseMutationResult<Listing, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.post('/housing-listings/{id}/close', { params: { id } }),
    onSuccess: storeListing,
  });
}
