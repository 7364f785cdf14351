import type {SyncLink} from '../../src/services/syncLink';
import {conditions} from '../conditions';

/** A link between the page's two frames, which the page's switch connects and cuts. */
export function createFrameLink(): SyncLink {
  const channel = new BroadcastChannel('tapside-link');
  return {
    async send(text) {
      if (!conditions.getState().linked) throw new Error('The link is cut');
      channel.postMessage(text);
    },
    subscribe({onMessage, onConnection}) {
      const receive = ({data}: MessageEvent<string>) => onMessage(data);
      channel.addEventListener('message', receive);
      const unsubscribe = conditions.subscribe(
        (now, before) =>
          now.linked !== before.linked && onConnection(now.linked),
      );
      if (conditions.getState().linked) onConnection(true);
      return () => {
        channel.removeEventListener('message', receive);
        unsubscribe();
      };
    },
  };
}
