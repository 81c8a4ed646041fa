import { queryClient } from '../queryClient';

const CONTENT_KEYS = [
  'editor',
  'subjects',
  'notes',
  'decks',
  'cards',
  'offers',
];

/** Refetches the console's lists, and what the editor sees as a student. */
export function invalidateContent(): void {
  for (const key of CONTENT_KEYS) {
    queryClient.invalidateQueries({ queryKey: [key] });
  }
}
