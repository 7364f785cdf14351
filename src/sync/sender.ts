import type {Identity} from './identity';
import {
  byteLength,
  FRAME_LIMIT,
  type AckMessage,
  type Message,
  type UnitsMessage,
} from './messages';
import {outboxKey} from './outbox';
import type {Replica} from './replica';

const HEADER_BYTES = 200;
const ROOM = FRAME_LIMIT - HEADER_BYTES;
const FIRST_RESEND_MS = 2000;
const LONGEST_RESEND_MS = 5 * 60 * 1000;

export interface Channel {
  replica: Replica;
  identity: Identity;
  saved(): Promise<void>;
  post(message: Message): void;
}

/** Sends the outbox a frame at a time, and repeats a frame with back-off until it is acknowledged. */
export function createSender({replica, identity, saved, post}: Channel) {
  /** Units that cannot travel. They stay in the outbox for the next connection and hold up nothing. */
  const parked = new Set<string>();
  let connected = false;
  /** Until the peer has answered once, even an empty frame goes out, to tell it who we are. */
  let greeted = false;
  let unanswered = 0;
  let attempt = 0;
  let resend: ReturnType<typeof setTimeout> | undefined;

  async function nextFrame() {
    const units: UnitsMessage['units'] = [];
    let room = ROOM;
    for (const ref of replica.outbox.refs()) {
      if (parked.has(outboxKey(ref))) continue;
      const unit = await replica.read(ref);
      const size = byteLength(JSON.stringify(unit)) + 1;
      if (!unit || size > ROOM) parked.add(outboxKey(ref));
      else if (size > room) return {units, more: true};
      else {
        units.push(unit);
        room -= size;
      }
    }
    return {units, more: false};
  }

  async function sendFrame() {
    const thisAttempt = ++attempt;
    clearTimeout(resend);
    if (!connected) return;

    const {installId: from, pairingId} = identity.get();
    const frame = await nextFrame();
    // A version that a kill could still take back must not reach the peer.
    await saved();
    if (thisAttempt !== attempt || (greeted && frame.units.length === 0))
      return;

    resend = setTimeout(
      sendFrame,
      Math.min(FIRST_RESEND_MS * 2 ** unanswered++, LONGEST_RESEND_MS),
    );
    post({type: 'units', from, pairingId, ...frame});
  }

  function sendNow() {
    unanswered = 0;
    void sendFrame();
  }

  return {
    sendNow,

    setConnected(value: boolean) {
      connected = value;
      greeted = false;
      parked.clear();
      sendNow();
    },

    /** The peer is listening again, so a frame that it missed need not wait out its back-off. */
    onPeerAwake() {
      if (unanswered > 1) sendNow();
    },

    onAck(ack: AckMessage) {
      const parkedBefore = parked.size;
      ack.refused.forEach(ref => parked.add(outboxKey(ref)));
      const cleared = ack.saved.filter(({stamp, ...ref}) =>
        replica.acknowledge(ref, stamp),
      );
      const isNews =
        !greeted || cleared.length > 0 || parked.size > parkedBefore;
      greeted = true;
      if (isNews) sendNow();
    },
  };
}
