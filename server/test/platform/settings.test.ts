import { expect, it } from 'vitest';
import { parseSettings } from '../../src/settings/settings.js';
import { TEST_ENVIRONMENT } from '../support/test-server.js';

const parseWith = (overrides) =>
  parseSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: 'postgresql:///understudy', ...overrides });

it('names every missing required variable in one line', () => {
  expect(() => parseSettings({})).toThrow(
    'Invalid environment variables. DATABASE_URL: is not set; JWT_SECRET: is not set; SMTP_URL: is not set; MAIL_FROM: is not set',
  );
});

it('uses the default for a blank variable', () => {
  expect(
    parseWith({ PORT: '', SIGNUP_LIMIT_PER_HOUR: ' ', REQUEST_LIMIT_PER_MINUTE: '' }),
  ).toMatchObject({
    PORT: 3000,
    SIGNUP_LIMIT_PER_HOUR: 120,
    REQUEST_LIMIT_PER_MINUTE: 600,
  });
});

it.each([
  ['LOG_LEVEL', ' WARN\r', 'warn'],
  ['TRUST_PROXY', 'False', false],
  ['TRUST_PROXY', 'true', true],
  ['TRUST_PROXY', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['CORS_ORIGINS', 'https://A.test/, http://b.test:8081', ['https://a.test', 'http://b.test:8081']],
])('parses %s=%j', (name, value, expectedValue) => {
  expect(parseWith({ [name]: value })[name]).toEqual(expectedValue);
});

it.each([
  ['DATABASE_URL', 'mysql://database.test/understudy'],
  ['JWT_SECRET', 'short'],
  ['SMTP_URL', 'mail.test'],
  ['MAIL_FROM', 'Understudy'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', 'a.test'],
  ['TRUST_PROXY', '1'],
  ['REQUEST_LIMIT_PER_MINUTE', '0'],
])('rejects %s=%j', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});
