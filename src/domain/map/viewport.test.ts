import fc from 'fast-check';
import {
  convertFromScreen,
  convertToScreen,
  panViewport,
  zoomViewport,
} from './viewport';

const FRAME = {width: 400, height: 600, focus: {x: 200, y: 350}};
const VIEWPORTS = fc.record({
  x: fc.double({min: 0, max: 1, noNaN: true}),
  y: fc.double({min: 0.2, max: 0.8, noNaN: true}),
  zoom: fc.integer({min: 6, max: 19}),
  headingDeg: fc.nat(359),
});
const SCREEN_POINTS = fc.record({x: fc.nat(400), y: fc.nat(600)});

const expectNear = (actual, {x, y}) =>
  expect(actual).toEqual({x: expect.closeTo(x), y: expect.closeTo(y)});

it('moves the content with the finger', () => {
  fc.assert(
    fc.property(VIEWPORTS, SCREEN_POINTS, (viewport, translation) => {
      const result = panViewport(viewport, translation, FRAME);

      expectNear(convertToScreen(viewport, result, FRAME), {
        x: 200 + translation.x,
        y: 350 + translation.y,
      });
    }),
  );
});

it('keeps the content under the pivot while zooming', () => {
  fc.assert(
    fc.property(
      VIEWPORTS,
      SCREEN_POINTS,
      fc.constantFrom(0.3, 2, 5),
      (viewport, pivot, scale) => {
        const content = convertFromScreen(pivot, viewport, FRAME);

        const result = zoomViewport(viewport, {scale, pivot}, FRAME);

        expectNear(convertToScreen(content, result, FRAME), pivot);
      },
    ),
  );
});

it('shows east at the top when heading east', () => {
  const viewport = {x: 0.5, y: 0.5, zoom: 2, headingDeg: 90};

  const result = convertToScreen(
    {x: 0.5 + 100 / 1024, y: 0.5},
    viewport,
    FRAME,
  );

  expectNear(result, {x: 200, y: 250});
});
