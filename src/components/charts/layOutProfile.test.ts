import {layOutProfile} from './layOutProfile';

it.each([
  [-6, '#8FC7F2'],
  [1.9, '#8FC7F2'],
  [2.1, '#22B573'],
  [5.1, '#F2C12E'],
  [7.1, '#F5862B'],
  [9.1, '#E8413C'],
])('colors a grade of %d%% %s', (gradePct, expectedColor) => {
  const profile = [
    {distanceM: 0, eleM: 0},
    {distanceM: 1000, eleM: 10 * gradePct},
  ];

  const {areas} = layOutProfile(
    profile,
    {startM: 0, endM: 1000},
    {width: 300, height: 80},
  );

  expect(areas.map(({color}) => color)).toEqual([expectedColor]);
});
