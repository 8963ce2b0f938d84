import { listOptionDirections } from './optionDirections';

describe('listOptionDirections', () => {
  it('returns a direction without a score change for each non-zero weight', () => {
    expect(listOptionDirections({ wPragIdeal: 2, wIndColl: 0, wTruthMercy: -1 })).toEqual([
      { axis: 'pragIdeal', pole: 'idealism', direction: 1, change: null },
      { axis: 'truthMercy', pole: 'truth', direction: -1, change: null },
    ]);
  });
});
