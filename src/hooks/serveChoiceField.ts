import {t} from 'i18next';
import {choiceField} from '../components/form/fields';
import {SPORTS} from '../constants/sports';
import {otherCourt, otherPartner, type ServeChoice} from '../models/serve';
import {otherSide, SIDES} from '../models/side';
import type {Sport} from '../models/sport';

/** An open serve choice as a control with two options: how things stand, and the choice on offer. */
export function serveChoiceField(
  sport: Sport,
  offer: ServeChoice,
  onChoose: (choice: ServeChoice) => void,
) {
  const between = <Value>(
    label: string,
    current: Value,
    values: readonly NoInfer<Value>[],
    nameOf: (value: Value) => string,
  ) =>
    choiceField(
      label,
      current,
      values.map(value => [value, nameOf(value)]),
      value => value !== current && onChoose(offer),
    );

  switch (offer.kind) {
    case 'box':
    case 'receiverCourt':
      return between(
        t(`choice.${offer.kind}`),
        otherCourt(offer.court),
        ['left', 'right'],
        court => t(`serve.court.${court}`),
      );
    case 'toss':
      return between(t('choice.toss'), otherSide(offer.server), SIDES, side =>
        t(`side.${side}`),
      );
    case 'partner': {
      const label = t(
        `choice.partner.${SPORTS[sport].serve.partner}.${offer.side}`,
      );
      return between(label, otherPartner(offer.partner), ['a', 'b'], partner =>
        t(`serve.partner.${offer.side}.${partner}`),
      );
    }
  }
}
