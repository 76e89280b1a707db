import {configurationSchema, parseEnvironment} from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example.com/switchback',
  MAIL_FROM: 'sign-in@example.com',
  PUBLIC_URL: 'https://example.com',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
};

function parseConfiguration(changes: object) {
  return parseEnvironment(configurationSchema, {...ENVIRONMENT, ...changes});
}

it.each(Object.keys(ENVIRONMENT))(
  'names %s among the missing variables',
  name => {
    expect(() => parseEnvironment(configurationSchema, {})).toThrow(name);
  },
);

it.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'example.com'],
  ['SECRET_KEY', 'short'],
  ['SMTP_URL', 'https://mail.example.com'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfiguration({[name]: value})).toThrow(name);
});

it('keeps the password of an invalid URL out of the message', () => {
  expect(() =>
    parseConfiguration({SMTP_URL: 'imap://user:password@example.com'}),
  ).toThrow(
    new Error(
      'Invalid configuration: SMTP_URL must be a URL with the scheme smtps or smtp',
    ),
  );
});

it('treats an empty variable as unset', () => {
  expect(parseConfiguration({PORT: ''}).PORT).toBe(4000);
});

it('removes the trailing slash of a base URL', () => {
  expect(
    parseConfiguration({PUBLIC_URL: 'https://example.com/'}).PUBLIC_URL,
  ).toBe('https://example.com');
});
