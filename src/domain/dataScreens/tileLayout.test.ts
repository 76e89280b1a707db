import {computeTileFrames} from './tileLayout';

it('gives a large tile a full row that is half as high again', () => {
  const tiles = ['l', 'm', 'm'].map(size => ({metricKey: 'speed', size}));

  expect(
    computeTileFrames(
      {layout: 'twoColumns', tiles},
      {width: 300, height: 500},
      0,
    ),
  ).toEqual([
    {left: 0, top: 0, width: 300, height: 300},
    {left: 0, top: 300, width: 150, height: 200},
    {left: 150, top: 300, width: 150, height: 200},
  ]);
});
