import type { Schemas } from '../apiTypes';
import { queryClient } from '../queryClient';
import { NOTE_KEY_PREFIX } from './queries';

/** Returns lower-case words without accents, each after one space. */
function normalizeWords(text: string): string {
  return ` ${text}`
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[^a-z0-9]+/g, ' ');
}

/** Searches the notes stored on the phone for word prefixes, title matches first. */
export function searchCachedNotes(query: string): Schemas['Note'][] {
  const prefixes = normalizeWords(query).match(/ \w+/g);
  if (!prefixes) {
    return [];
  }
  const hasAllPrefixes = (text: string): boolean => {
    const words = normalizeWords(text);
    return prefixes.every(prefix => words.includes(prefix));
  };
  const matches = queryClient
    .getQueriesData<Schemas['Note']>({ queryKey: NOTE_KEY_PREFIX })
    .flatMap(([, note]) => note ?? [])
    .filter(note => hasAllPrefixes(`${note.title} ${note.bodyMarkdown}`));
  return [
    ...matches.filter(note => hasAllPrefixes(note.title)),
    ...matches.filter(note => !hasAllPrefixes(note.title)),
  ];
}
