import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import '../../web.css';
import {OtherTab} from './OtherTab';
import {claimStore} from './storeLock';

export const pageRoot = () =>
  createRoot(document.getElementById('root') as HTMLElement);

/** Shows an app for as long as this tab owns its store, so that two tabs never write over each other. */
export function mountApp(store: string, app: ReactNode) {
  const root = pageRoot();
  const takeOver = claimStore(store, isOurs =>
    root.render(isOurs ? app : <OtherTab onTakeOver={takeOver} />),
  );
}
