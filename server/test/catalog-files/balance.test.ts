import { expect, it } from 'vitest';
import { measureBalance } from '../../src/catalog-files/check/balance.js';

// One row of [pragIdeal, indColl, truthMercy] weights per option.
const DILEMMAS = [
  [
    [2, 1, 0],
    [-2, -1, 0],
  ],
  [
    [1, 0, 2],
    [-1, 0, 0],
  ],
].map((rows) => ({
  options: rows.map(([pragIdeal, indColl, truthMercy], index) => ({
    weights: { pragIdeal, indColl, truthMercy },
    isCharacterChoice: index === 0,
  })),
}));
const TAGS = Array(12).fill({ axis: 'truthMercy', direction: 1, strength: 1 });

it.each([
  ['only one sign', 'truthMercy', 1, false],
  ['only one sign', 'indColl', 0, true],
  ['main conflict', 'pragIdeal', 50, true],
  ['main conflict', 'indColl', 0, false],
  ['random answers', 'pragIdeal', 0, true],
  ['random answers', 'truthMercy', 25, false],
  ['first or the last', 'first, pragIdeal', 75, false],
  ['first or the last', 'last, indColl', -25, false],
  ['first or the last', 'last, truthMercy', 0, true],
  ['Correlation', 'pragIdeal, indColl', 0.894, false],
  ['Correlation', 'indColl, truthMercy', 0, true],
  ['best-fitting', 'Idealism, Collective, Mercy', 25, true],
  ['best-fitting', 'Idealism, Individual, Mercy', -25, false],
  ['tagged', 'Mercy', 12, true],
  ['tagged', 'Truth', 0, false],
  ['option index', 'index 0', 100, false],
  ['option index', 'index 1', 0, true],
])('measures "%s" for %s as %d (within the limit: %s)', (ruleText, label, value, isWithinLimit) => {
  const rule = measureBalance(DILEMMAS, TAGS).find(({ description }) =>
    description.includes(ruleText),
  );
  expect(rule.figures).toContainEqual({ label, value: expect.closeTo(value), isWithinLimit });
});
