import {enqueueModal} from './modalQueue';

jest.useFakeTimers();

let openedNames;
let closeFirst;
let closeSecond;

beforeEach(() => {
  openedNames = [];
  closeFirst = enqueueModal(() => openedNames.push('first'));
  closeSecond = enqueueModal(() => openedNames.push('second'));
  jest.runAllTimers();
});

afterEach(() => {
  closeFirst();
  closeSecond();
});

it('opens one modal at a time', () => {
  expect(openedNames).toEqual(['first']);
});

it('opens the next modal when the first closes', () => {
  closeFirst();
  jest.runAllTimers();

  expect(openedNames).toEqual(['first', 'second']);
});

it('never opens a modal that closed while it waited', () => {
  closeSecond();
  closeFirst();
  jest.runAllTimers();

  expect(openedNames).toEqual(['first']);
});
