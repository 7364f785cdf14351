import type {AckMessage, UnitsMessage} from './messages';
import type {Channel} from './sender';
import {unitSchema, type Unit} from './units';

/** Validates, saves and only then acknowledges. Matches are announced once, after their last frame. */
export function createReceiver(
  {replica, identity, saved, post}: Channel,
  onMatchesArrived: (count: number) => void,
) {
  let arrived = 0;

  return async function receive(message: UnitsMessage) {
    const units: Unit[] = [];
    const refused: AckMessage['refused'] = [];
    for (const candidate of message.units) {
      const {data} = unitSchema.safeParse(candidate);
      if (data) units.push(data);
      else refused.push({kind: candidate.kind, id: candidate.id});
    }

    arrived += replica.receive(units);
    await saved();

    if (arrived > 0 && !message.more) {
      onMatchesArrived(arrived);
      arrived = 0;
    }

    post({
      type: 'ack',
      from: identity.get().installId,
      pairingId: message.pairingId,
      saved: units.map(({kind, id, stamp}) => ({kind, id, stamp})),
      refused,
    });
  };
}
