import type {LinkListener, SyncLink} from '../../src/services/syncLink';
import type {Spec} from '../specs/NativeWearLinkAndroid';
import {createTurns} from './turns';

/** Play services promises no event when a reachable device moves between Bluetooth and the cloud. */
const POLL_MS = 15_000;

/** The link over Play services. It keeps to one nearby device for as long as that one stays nearby. */
export function createWearLink(wearable: Spec): SyncLink {
  const listeners = new Set<LinkListener>();
  const inTurn = createTurns();
  let listening = false;
  let peer: string | undefined;
  let stopWatching: (() => void) | undefined;

  async function findNearby() {
    try {
      if (!listening) await wearable.listen();
      listening = true;
      const nodes = await wearable.getNodes();
      return nodes.filter(node => node.isNearby).map(node => node.id);
    } catch {
      // Without Play services, nothing is in reach.
      return [];
    }
  }

  function setPeer(nodeId: string | undefined) {
    if (nodeId === peer) return;
    peer = nodeId;
    listeners.forEach(listener => listener.onConnection(nodeId !== undefined));
  }

  async function choosePeer() {
    const nearby = await findNearby();
    if (peer && !nearby.includes(peer)) setPeer(undefined);
    if (!peer) setPeer(nearby[0]);
    return peer;
  }

  async function deliverInbox() {
    if (listeners.size === 0) return;
    // The sender repeats whatever an unreadable inbox loses.
    const messages = await wearable.drainInbox().catch(() => []);
    for (const {nodeId, text} of messages)
      if (!peer || nodeId === peer)
        listeners.forEach(listener => listener.onMessage(text));
  }

  const refresh = () => inTurn(() => choosePeer().then(deliverInbox));

  function watch() {
    const events = [
      wearable.onNodesChanged(refresh),
      wearable.onInboxChanged(refresh),
    ];
    const poll = setInterval(refresh, POLL_MS);
    void refresh();
    return () => {
      events.forEach(event => event.remove());
      clearInterval(poll);
    };
  }

  return {
    async send(text) {
      const nodeId = await inTurn(choosePeer);
      if (!nodeId) throw new Error('The other device is out of reach');
      await wearable.send(nodeId, text);
    },
    subscribe(listener) {
      if (listeners.size === 0) stopWatching = watch();
      listeners.add(listener);
      if (peer) listener.onConnection(true);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0)
          stopWatching?.();
      };
    },
  };
}
