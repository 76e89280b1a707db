import {loadEngine} from './loadEngine';

it('throws a 503 that names an absent engine', () => {
  expect(() => loadEngine('absent-engine')).toThrow(
    expect.objectContaining({
      status: 503,
      message: expect.stringContaining("Cannot find module 'absent-engine'"),
    }),
  );
});
