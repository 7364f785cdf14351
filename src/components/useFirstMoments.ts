import {useEffect, useState} from 'react';

/** True until a component has been mounted for `ms`. */
export function useFirstMoments(ms: number) {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return isNew;
}
