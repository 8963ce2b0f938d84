import { buildDilemma } from '../../dev/testing/builders';
import {
  filterDilemmasBySeason,
  listDisplayNames,
  listSeasonNumbers,
  MAX_PLAYER_NAME_LENGTH,
  normalizePlayerName,
} from './groupGame';

describe('normalizePlayerName', () => {
  it('trims and collapses whitespace', () => {
    expect(normalizePlayerName('  Mary \n Jane ')).toBe('Mary Jane');
  });

  it('treats a name of invisible characters as blank', () => {
    expect(normalizePlayerName(' \u00A0\u200B')).toBe('');
  });

  it('keeps a joined emoji intact', () => {
    expect(normalizePlayerName('👩‍🚀')).toBe('👩‍🚀');
  });

  it('truncates a long name without splitting a surrogate pair', () => {
    const prefix = 'a'.repeat(MAX_PLAYER_NAME_LENGTH - 1);
    expect(normalizePlayerName(`${prefix}🍿`)).toBe(prefix);
  });
});

describe('listDisplayNames', () => {
  const getDefaultName = (playerNumber: number) => `Player ${playerNumber}`;

  it('replaces a blank name with the default', () => {
    expect(listDisplayNames(['Fox', ''], getDefaultName)).toEqual(['Fox', 'Player 2']);
  });

  it('numbers duplicates regardless of letter case', () => {
    const names = listDisplayNames(['Fox', 'Owl', 'fox'], getDefaultName);
    expect(names).toEqual(['Fox (1)', 'Owl', 'fox (3)']);
  });

  it('numbers a typed name that equals a default name', () => {
    const names = listDisplayNames(['Player 2', ''], getDefaultName);
    expect(names).toEqual(['Player 2 (1)', 'Player 2 (2)']);
  });
});

describe('seasons', () => {
  const dilemmas = [
    buildDilemma({ id: 'season-10', seasonNumber: 10 }),
    buildDilemma({ id: 'season-2-a', seasonNumber: 2 }),
    buildDilemma({ id: 'season-2-b', seasonNumber: 2 }),
    buildDilemma({ id: 'no-season' }),
    buildDilemma({ id: 'no-season-spoiler', spoiler: true }),
  ];

  it('lists only the seasons that have a dilemma, in numeric order', () => {
    expect(listSeasonNumbers(dilemmas)).toEqual([2, 10]);
  });

  it('omits later seasons and spoilers without a season', () => {
    const ids = filterDilemmasBySeason(dilemmas, 2).map(({ id }) => id);
    expect(ids).toEqual(['season-2-a', 'season-2-b', 'no-season']);
  });

  it('includes every dilemma for the last season', () => {
    expect(filterDilemmasBySeason(dilemmas, 10)).toEqual(dilemmas);
  });
});
