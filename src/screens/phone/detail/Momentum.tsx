import {t} from 'i18next';
import {Fragment, useId} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, G, Line, Path, Rect} from 'react-native-svg';
import {Label} from '../../../components/Label';
import {usePalette} from '../../../components/PaletteScope';
import {momentumOf, type TimelineGame} from '../../../engine';
import type {Match} from '../../../models/match';
import {nameOfSet} from '../../../utils/scoreWords';
import {Card, useCardWidth} from '../parts/Card';

const HEIGHT = 110;
const MARGIN = 4;
/** With a set narrower than this, all are labelled with their number alone. */
const WORD_WIDTH = 56;

/** My lead in points after each rally: lime above level, periwinkle below. */
export function Momentum({
  match,
  games,
}: {
  match: Match;
  games: TimelineGame[];
}) {
  const id = useId();
  const palette = usePalette();
  const width = useCardWidth();
  const {leads, largest, sets} = momentumOf(games);

  const perRally = width / (leads.length - 1);
  const perPoint = (HEIGHT - 2 * MARGIN) / (largest.me + largest.opp);
  const level = MARGIN + largest.me * perPoint;
  const line = `M${leads.map((lead, index) => `${(index * perRally).toFixed(1)} ${(level - lead * perPoint).toFixed(1)}`).join('L')}`;
  const isCrowded = sets.some(({rallies}) => rallies * perRally < WORD_WIDTH);
  const halves = [
    {
      clip: `${id}me`,
      y: 0,
      height: level,
      fill: palette.me,
      stroke: palette.meMark,
    },
    {
      clip: `${id}opp`,
      y: level,
      height: HEIGHT - level,
      fill: palette.opp,
      stroke: palette.oppText,
    },
  ];

  return (
    <Card title={t('detail.momentum')}>
      <View
        accessible
        role="img"
        aria-label={t('detail.momentumSpoken', {
          ...largest,
          name: match.opponentLabel,
        })}
        className="gap-1">
        <Svg width={width} height={HEIGHT}>
          <G stroke={palette.outline} strokeDasharray="3 4">
            <Line x1={0} x2={width} y1={level} y2={level} />
            {sets.slice(1).map(({from}) => (
              <Line
                key={from}
                x1={from * perRally}
                x2={from * perRally}
                y1={0}
                y2={HEIGHT}
              />
            ))}
          </G>
          {halves.map(({clip, y, height, fill, stroke}) => (
            <Fragment key={clip}>
              <Defs>
                <ClipPath id={clip}>
                  <Rect y={y} width={width} height={height} />
                </ClipPath>
              </Defs>
              <G clipPath={`url(#${clip})`}>
                <Path d={`${line}V${level}Z`} fill={fill} fillOpacity={0.3} />
                <Path
                  d={line}
                  fill="none"
                  stroke={stroke}
                  strokeWidth={1.5}
                  strokeLinejoin="round"
                />
              </G>
            </Fragment>
          ))}
        </Svg>
        <View className="flex-row">
          {sets.map(({from, rallies}, index) => (
            <Label
              key={from}
              size={12}
              tone="quiet"
              className="text-center"
              style={{width: rallies * perRally}}>
              {isCrowded ? index + 1 : nameOfSet(match.sport, index)}
            </Label>
          ))}
        </View>
      </View>
    </Card>
  );
}
