import {defaultRules, PRESETS} from '../../src/constants/presets';
import {opponentLabelSchema} from '../../src/models/opponent';
import {rulesSchema} from '../../src/models/rules';

const errorsOf = (schema, value) =>
  schema
    .safeParse(value)
    .error?.issues.map(issue => [...issue.path, issue.message].join(': ')) ??
  [];

describe('rules', () => {
  test.each([
    [20, ['cap: capTooLow']],
    [21, ['cap: capTooLow']],
    [22, []],
    [null, []],
  ])('with target 21 and cap %s give %j', (cap, errors) => {
    expect(errorsOf(rulesSchema, {...defaultRules('badminton'), cap})).toEqual(
      errors,
    );
  });

  test('cannot have both no-ad and star point', () => {
    expect(
      errorsOf(rulesSchema, {
        ...defaultRules('padel'),
        noAd: true,
        starPoint: true,
      }),
    ).toHaveLength(1);
  });

  test('of every preset are valid', () => {
    expect(
      Object.values(PRESETS)
        .flat()
        .flatMap(({rules}) => errorsOf(rulesSchema, rules)),
    ).toEqual([]);
  });

  test('without the extra fields take their first values', () => {
    const extras = {
      doubles: false,
      starPoint: false,
      finalSet: 'same',
      decidingTarget: null,
      scoring: 'rally',
    };
    const basic = Object.entries(defaultRules('beachvolley')).filter(
      ([field]) => !(field in extras),
    );
    expect(rulesSchema.parse(Object.fromEntries(basic))).toMatchObject(extras);
  });
});

describe("an opponent's name", () => {
  test('is trimmed and otherwise left as typed', () => {
    expect(opponentLabelSchema.parse('  <b>李娜</b> \n {{x}} ')).toBe(
      '<b>李娜</b> {{x}}',
    );
  });

  test('holds 30 characters, counting an emoji as one', () => {
    expect(errorsOf(opponentLabelSchema, '👨‍👩‍👧'.repeat(30))).toEqual([]);
    expect(errorsOf(opponentLabelSchema, 'a'.repeat(31))).toEqual([
      'nameTooLong',
    ]);
    expect(errorsOf(opponentLabelSchema, ' \u200B ')).toEqual(['nameMissing']);
  });
});
