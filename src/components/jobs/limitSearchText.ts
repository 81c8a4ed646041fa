const MAX_SEARCH_LENGTH = 100;

/** Cuts a keyword or a city to the number of code points that the API accepts. */
export function limitSearchText(text: string): string {
  return Array.from(text).slice(0, MAX_SEARCH_LENGTH).join('');
}
