import { useEffect, useState } from 'react';

const GUARD = 500;

/**
 * True for a moment after `place` changes. A tap in that moment was aimed at whatever was there
 * before, such as the second half of a double tap.
 */
export function useJustMoved(place: string | number, onArrival = false): boolean {
  const [restingAt, setRestingAt] = useState(onArrival ? null : place);
  useEffect(() => {
    const timer = setTimeout(() => setRestingAt(place), GUARD);
    return () => clearTimeout(timer);
  }, [place]);
  return restingAt !== place;
}
