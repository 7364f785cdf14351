import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import type {Services} from '../services';
import {openTapside, type Tapside} from '../store/openTapside';
import {CurrentTapside} from './useStores';

/** A resumed match gets this long to reach the screen before the history is read. */
const RESUME_FIRST_MS = 1000;

/** Opens the stores over a device's services, and shows its children once the live match is known. */
export function TapsideScope({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [app, setApp] = useState<Tapside | null>(null);

  useEffect(() => {
    const opening = openTapside(services);
    void opening.then(setApp);
    return () => void opening.then(opened => opened.close());
  }, [services]);

  useEffect(() => {
    if (!app) return;
    const headStart = setTimeout(
      app.catchUp,
      app.live.getState().current ? RESUME_FIRST_MS : 0,
    );
    const foreground = AppState.addEventListener('change', app.retryWrites);
    return () => {
      clearTimeout(headStart);
      foreground.remove();
    };
  }, [app]);

  return app && <CurrentTapside value={app}>{children}</CurrentTapside>;
}
