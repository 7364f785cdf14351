import {useDeferredValue, type ReactNode} from 'react';

/** For what lies below the first screenful: it is drawn once the top of the page is showing. */
export const Afterwards = ({children}: {children: ReactNode}) =>
  useDeferredValue(children, null);
