import {extractSignInCode} from './extractSignInCode';

it.each([
  ['012', '012'],
  [' 012345\n', '012345'],
  ['012 345', '012345'],
  ['012-345', '012345'],
  ['０１２３４５', '012345'],
  ['0123456', '012345'],
  ['9:41 Your code is 012345. It expires in 10 minutes.', '012345'],
  ['no digits', ''],
])('extracts from %j the code %j', (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});
