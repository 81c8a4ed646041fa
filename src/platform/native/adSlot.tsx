/** Shows no ad. */
export function AdSlot() {
  return null;
}
