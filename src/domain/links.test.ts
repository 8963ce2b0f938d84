import { formatLink, parseLink } from './links';

const id = '3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c';

describe('parseLink', () => {
  it.each(['title', 'dilemma'] as const)('parses a formatted %s link', (kind) => {
    expect(parseLink(formatLink({ kind, id }))).toEqual({ kind, id });
  });

  it.each([
    ['upper case', `UNDERSTUDY://Title/${id.toUpperCase()}`],
    ['surrounding whitespace', ` understudy://title/${id}\n`],
    ['a trailing slash', `understudy://title/${id}/`],
    ['a query string', `understudy://title/${id}?utm_source=chat`],
    ['a full stop', `understudy://title/${id}.`],
    ['an empty host', `understudy:///title/${id}`],
  ])('ignores %s', (_description, url) => {
    expect(parseLink(url)).toEqual({ kind: 'title', id });
  });

  it.each(['', 'constructor', '__proto__'])(
    'returns an empty id for the segment "%s"',
    (segment) => {
      expect(parseLink(`understudy://title/${segment}`)).toEqual({ kind: 'title', id: '' });
    },
  );

  it.each(['', 'understudy://', `understudy://settings/${id}`, `other://title/${id}`])(
    'returns null for "%s"',
    (url) => {
      expect(parseLink(url)).toBeNull();
    },
  );
});
