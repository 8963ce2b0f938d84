import { formatDate, formatScore, getOptionLetter } from './format';

describe('formatScore', () => {
  it.each([
    [50, '+50'],
    [-25, '−25'],
    [0, '0'],
    [-0.4, '0'],
    [12.5, '+13'],
    [-12.5, '−13'],
  ])('formats %d as "%s"', (score, expected) => {
    expect(formatScore(score)).toBe(expected);
  });
});

describe('formatDate', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2026-06-15T12:00:00') });
  });

  it('omits the current year', () => {
    expect(formatDate('2026-05-09T12:00:00', 'en')).toBe('9 May');
  });

  it('includes any other year', () => {
    expect(formatDate('2025-05-09T12:00:00', 'en')).toBe('9 May 2025');
  });

  it('uses the genitive month in Russian', () => {
    expect(formatDate('2026-05-09T12:00:00', 'ru')).toBe('9 мая');
  });
});

describe('getOptionLetter', () => {
  it('uses the alphabet of the locale', () => {
    expect([getOptionLetter(3, 'en'), getOptionLetter(3, 'ru')]).toEqual(['D', 'Г']);
  });
});
