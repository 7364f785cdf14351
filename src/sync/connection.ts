import {v4 as uuid} from 'uuid';
import type {SyncLink} from '../services/syncLink';
import {decodeMessage, encodeMessage, type Message} from './messages';
import {createReceiver} from './receiver';
import {createSender, type Channel} from './sender';

export interface SyncStatus {
  connected: boolean;
  waiting: number;
  lastSyncedAt: string | null;
  /** The other device runs a later version, which this one cannot read. */
  peerIsNewer: boolean;
}

interface SyncListener {
  onStatus(status: SyncStatus): void;
  onMatchesArrived(count: number): void;
}

/** Keeps the replica in step with the other device's until the returned function is called. */
export function connect(
  link: SyncLink,
  device: Omit<Channel, 'post'>,
  {onStatus, onMatchesArrived}: SyncListener,
) {
  const {replica, identity} = device;
  // A message that fails to leave is one more lost message, and resending covers those.
  const channel: Channel = {
    ...device,
    post: message => void link.send(encodeMessage(message)).catch(() => {}),
  };
  const sender = createSender(channel);
  const receive = createReceiver(channel, onMatchesArrived);
  let connected = false;
  let peerIsNewer = false;

  const report = () =>
    onStatus({
      connected,
      peerIsNewer,
      waiting: replica.outbox.count(),
      lastSyncedAt: identity.get().lastSyncedAt,
    });

  function meet(peerId: string) {
    identity.update({peerId, pairingId: uuid()});
    replica.queueEverything();
    sender.sendNow();
  }

  async function handle(message: Message) {
    if (message.from !== identity.get().peerId) meet(message.from);
    if (message.type === 'units') {
      await receive(message);
      sender.onPeerAwake();
    } else if (message.pairingId === identity.get().pairingId)
      sender.onAck(message);
    identity.update({lastSyncedAt: new Date().toISOString()});
    report();
  }

  replica.subscribe((_changed, origin) => {
    if (origin === 'peer') return;
    sender.sendNow();
    report();
  });
  report();

  const unsubscribe = link.subscribe({
    onConnection(value) {
      connected = value;
      sender.setConnected(value);
      report();
    },
    onMessage(text) {
      const message = decodeMessage(text);
      if (message === 'malformed') return;
      peerIsNewer = message === 'newer';
      if (message !== 'newer') void handle(message);
      report();
    },
  });

  return () => {
    unsubscribe();
    sender.setConnected(false);
  };
}
