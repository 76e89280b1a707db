import {string, type StringSchema} from 'yup';

/** The message omits the value, because a URL can contain a password. */
export function createUrlSchema(...schemes: string[]): StringSchema {
  return string().test(
    'url',
    ({path}) => `${path} must be a URL with the scheme ${schemes.join(' or ')}`,
    value =>
      value === undefined ||
      (URL.canParse(value) &&
        schemes.some(scheme => value.startsWith(`${scheme}://`))),
  );
}
