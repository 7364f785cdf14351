// Reads one match a line as JSON and prints the position after each of its rallies. See docs/rules.md.
import {createInterface} from 'node:readline';
import * as z from 'zod';
import {defaultRules} from '../src/constants/presets';
import {SPORTS} from '../src/constants/sports';
import {replay, replayEach, type Position} from '../src/engine';
import {rulesSchema} from '../src/models/rules';
import {sideSchema} from '../src/models/side';
import {sportSchema, type Sport} from '../src/models/sport';
import en from '../translations/en.json';

const lineSchema = z.strictObject({
  id: z.unknown().optional(),
  sport: sportSchema,
  rules: z.partialRecord(rulesSchema.keyof(), z.unknown()).optional(),
  firstServer: sideSchema,
  points: z
    .string()
    .regex(/^[mo]*$/, 'Write one letter for each rally: m or o'),
});

const describe = ({
  calls,
  serve,
  stakes,
  breakPoint,
  changeover,
}: Position) => ({
  score: `${calls.me}-${calls.opp}`,
  server: serve.side,
  court: serve.court,
  player: serve.partner,
  serverNumber: serve.number,
  stakes,
  breakPoint,
  changeover,
});

function rulesFor(sport: Sport, changes?: object) {
  const usual = defaultRules(sport);
  const rules = rulesSchema.parse({...usual, ...changes});
  const offered: string[] = SPORTS[sport].extras;
  const foreign = (['kind', 'doubles', 'scoring'] as const).find(
    field => rules[field] !== usual[field] && !offered.includes(field),
  );
  if (foreign)
    throw new Error(`In ${sport}, ${foreign} must be ${usual[foreign]}`);
  return rules;
}

function trace(line: string) {
  const {id, sport, rules, firstServer, points} = lineSchema.parse(
    JSON.parse(line),
  );
  const setup = {
    sport,
    firstServer,
    rules: rulesFor(sport, rules),
  };
  const winners = [...points].map(letter => (letter === 'm' ? 'me' : 'opp'));
  const {winner, score, rallies} = replay(setup, winners);
  return {
    id,
    winner,
    sets: score.sets,
    ignored: winners.length - rallies,
    states: replayEach(setup, winners).map(describe),
  };
}

let lineNumber = 0;
createInterface({input: process.stdin}).on('line', line => {
  lineNumber++;
  if (line.trim() === '') return;
  try {
    console.log(JSON.stringify(trace(line)));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error).replace('capTooLow', en.errors.capTooLow)
        : String(error);
    console.log(JSON.stringify({line: lineNumber, error: reason}));
    process.exitCode = 1;
  }
});
