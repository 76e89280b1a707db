import {object} from 'yup';
import {parseEnvironment} from '../configuration';
import {serviceListSchema} from './serviceConfiguration';

function parseServices(text?: string) {
  return parseEnvironment(object({FITNESS_SERVICES: serviceListSchema}), {
    FITNESS_SERVICES: text,
  }).FITNESS_SERVICES;
}

it('has no services by default', () => {
  expect(parseServices()).toEqual([]);
});

it('names a missing field', () => {
  expect(() => parseServices('[{"id": "club"}]')).toThrow(
    'FITNESS_SERVICES[0].tokenUrl is a required field',
  );
});

it('does not quote malformed JSON, which holds credentials', () => {
  expect(() => parseServices('[{"clientSecret": "secret"')).toThrow(
    /^Invalid configuration: FITNESS_SERVICES must be a JSON array$/,
  );
});
