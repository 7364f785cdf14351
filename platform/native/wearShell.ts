import {PixelRatio} from 'react-native';
import type {WatchShell} from '../../src/services/watchShell';
import type {Spec} from '../specs/NativeWatchShellAndroid';
import type {WatchPermissions} from './watchPermissions';

/** The shell on Wear OS. Without the notification permission, only the Ongoing Activity is lost. */
export function createWearShell(
  system: Spec,
  permissions: WatchPermissions,
): WatchShell {
  let matchInPlay = false;
  void permissions.askNotifications(() => matchInPlay);
  system.listen();

  return {
    isRound: system.isScreenRound(),
    showGlance(glance) {
      matchInPlay = glance !== null;
      if (!glance) return system.clearMatch();

      const {title, me, opp, sets, server} = glance;
      const points = `${me}–${opp}`;
      system.setDimmedScore(me, opp, sets, server === 'me');
      system.setOngoingActivity(title, sets ? `${points} · ${sets}` : points);
    },
    onCrown(listener) {
      const turns = system.onCrown(pixelsUp =>
        listener(-pixelsUp / PixelRatio.get()),
      );
      return () => turns.remove();
    },
    exit: () => system.exit(),
  };
}
