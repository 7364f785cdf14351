import {t} from 'i18next';
import {SPORTS} from '../constants/sports';
import {bannerOf, setsToWin, type Position} from '../engine';
import type {MatchRecord} from '../models/match';
import type {Court} from '../models/serve';
import {bySide, otherSide, type BySide} from '../models/side';
import {dotted, phrases} from './phrases';
import {namesIn, tallyOf, writePosition, writeScore} from './scoreWords';

export interface ServeMarker {
  court: Court | null;
  /** "Right", or "Serving" where the sport has no courts. */
  brief: string;
  /** "Serving", "Partner", "Left (ad)" */
  full: string[];
  partner: string | null;
}

interface Zone {
  player: {name: string; setsWon: number; setsToWin: number};
  call: string;
  serve: ServeMarker | null;
  banner: string | null;
  spoken: string;
}

/** A position in the words that both devices show. */
export interface Scoreboard {
  title: string;
  zones: BySide<Zone>;
  /** In place of the zones' own banners when they are equal. */
  sharedBanner: string | null;
  hint: string | null;
  finishedSets: string[];
  tally: BySide<number>;
  /** "Tiebreak", or under star point which deuce this is. */
  phase: string | null;
  /** Side-out doubles: "4-2-1". */
  threeNumberCall: string | null;
  spoken: string;
}

function serveMarkerOf(
  {rules}: MatchRecord,
  {serve: {side, court, partner}}: Position,
): ServeMarker {
  const partnerName = partner && t(`serve.partner.${side}.${partner}`);
  const courtInFull =
    court &&
    t(
      rules.kind === 'gameSet'
        ? `serve.tennisCourt.${court}`
        : `serve.court.${court}`,
    );
  return {
    court,
    brief: t(court ? `serve.court.${court}` : 'serve.serving'),
    full: phrases(t('serve.serving'), partnerName, courtInFull),
    partner: partnerName,
  };
}

export const writeServe = (
  record: MatchRecord,
  position: Position,
  marker = serveMarkerOf(record, position),
) => `${namesIn(record.match)[position.serve.side]}: ${marker.full.join(', ')}`;

function phaseOf({rules}: MatchRecord, {score: {race, points}}: Position) {
  if (race.kind === 'tiebreak' || race.kind === 'matchTiebreak')
    return t(`race.${race.kind}`);
  const deuces = Math.min(points.me, points.opp) - 2;
  if (!rules.starPoint || deuces < 1) return null;
  return deuces < 3 ? t('race.deuce', {number: deuces}) : t('rule.starPoint');
}

export function scoreboardOf(
  record: MatchRecord,
  position: Position,
): Scoreboard {
  const {match, rules} = record;
  const {score, serve, calls} = position;
  const names = namesIn(match);
  const marker = serveMarkerOf(record, position);
  const banner = bannerOf(position.stakes);
  const stake = banner && t(`match.stake.${banner.prize}`);
  const hint =
    match.hintsOn && position.changeover
      ? t(`match.pause.${SPORTS[match.sport].pause}`)
      : null;
  const threeNumberCall =
    serve.number === null
      ? null
      : [calls[serve.side], calls[otherSide(serve.side)], serve.number].join(
          '-',
        );

  return {
    title: t(`sport.${match.sport}`),
    zones: bySide(side => ({
      player: {
        name: names[side],
        setsWon: score.setsWon[side],
        setsToWin: setsToWin(rules),
      },
      call: calls[side],
      spoken: `${names[side]} ${calls[side]}. ${t('match.addPoint')}`,
      serve: side === serve.side ? marker : null,
      banner: banner?.sides.includes(side) ? stake : null,
    })),
    sharedBanner:
      banner?.sides.length === 2 ? dotted(stake, t('match.both')) : null,
    hint,
    finishedSets: score.sets.map(writeScore),
    tally: tallyOf(position),
    phase: phaseOf(record, position),
    threeNumberCall,
    spoken: phrases(
      position.lastPrize && writePosition(position).join(', '),
      `${names.me} ${calls.me}, ${names.opp} ${calls.opp}`,
      writeServe(record, position, marker),
      threeNumberCall,
      banner && `${stake}: ${banner.sides.map(side => names[side]).join(', ')}`,
      hint,
    ).join('. '),
  };
}
