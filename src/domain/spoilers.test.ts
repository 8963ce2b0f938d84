import { getSpoilerKey, isSpoilerCovered } from './spoilers';

const film = { titleId: 'film', seasonNumber: null, spoiler: true };
const secondSeason = { titleId: 'series', seasonNumber: 2, spoiler: true };

it('never covers a dilemma without a spoiler', () => {
  expect(isSpoilerCovered({ ...film, spoiler: false }, [])).toBe(false);
});

it('uncovers the dilemmas of a confirmed film', () => {
  expect(isSpoilerCovered(film, [getSpoilerKey(film)])).toBe(false);
});

it('keeps another title covered', () => {
  expect(isSpoilerCovered({ ...film, titleId: 'sequel' }, [getSpoilerKey(film)])).toBe(true);
});

it('uncovers only the confirmed season of a series', () => {
  const coverage = [1, 2, 3].map((seasonNumber) =>
    isSpoilerCovered({ ...secondSeason, seasonNumber }, [getSpoilerKey(secondSeason)]),
  );
  expect(coverage).toEqual([true, false, true]);
});
