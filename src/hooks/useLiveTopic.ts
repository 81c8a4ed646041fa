import { useEffect } from 'react';
import { liveUpdates } from '../services/liveUpdates';

/** Follows a public topic, such as `threads/<id>`, while the component is mounted. */
export function useLiveTopic(topic: string): void {
  useEffect(() => liveUpdates.subscribe(topic), [topic]);
}
