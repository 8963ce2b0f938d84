import { getArchetype, listLeanings } from './archetypes';

describe('getArchetype', () => {
  it.each([
    ['guardian', 40, 40, 40],
    ['reformer', 40, 40, -40],
    ['romantic', 40, -40, 40],
    ['rebel', 40, -40, -40],
    ['diplomat', -40, 40, 40],
    ['captain', -40, 40, -40],
    ['ally', -40, -40, 40],
    ['detective', -40, -40, -40],
  ])('returns %s for (%d, %d, %d)', (expected, pragIdeal, indColl, truthMercy) => {
    expect(getArchetype({ pragIdeal, indColl, truthMercy })).toBe(expected);
  });

  it('counts zero as positive', () => {
    expect(getArchetype({ pragIdeal: 0, indColl: 0, truthMercy: -15 })).toBe('reformer');
  });

  it('returns narrator when no axis reaches 15', () => {
    expect(getArchetype({ pragIdeal: 14, indColl: -14, truthMercy: 0 })).toBe('narrator');
  });
});

describe('listLeanings', () => {
  it('lists the poles at 15 or more, strongest first', () => {
    const scores = { pragIdeal: 15, indColl: 14, truthMercy: -60 };
    expect(listLeanings(scores)).toEqual(['truth', 'idealism']);
  });
});
