import {CourtMark} from '../../../components/score/CourtMark';
import {useScoreboard} from '../../../hooks/useScoreboard';
import type {Side} from '../../../models/side';
import {useDialScale} from './dial';
import {DialText} from './DialText';

/** Null in singles, and undefined while the other side serves. */
export const useServingPartner = (side: Side) =>
  useScoreboard(({zones}) => zones[side].serve?.partner);

export function ServingCourt({side}: {side: Side}) {
  const scale = useDialScale();
  const serve = useScoreboard(({zones}) => zones[side].serve);
  return (
    serve && (
      <>
        <CourtMark side={side} court={serve.court} height={10 * scale} />
        <DialText tone="chalk">{serve.brief}</DialText>
      </>
    )
  );
}
