import { useEffect, useState } from 'react';

/** True for so long after the value changes. For changes made by someone else, which a press on its way knows nothing of. */
export function useJustChanged(value: string | undefined, forMs: number): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), forMs);
    return () => clearTimeout(timer);
  }, [value, forMs]);
  return settled !== value;
}
