import {type OsmFeature, createArea, createWay} from './osmFeature';
import {type Course, dropElevation, traceCourse} from './plane';

// prettier-ignore
export const LAKE_SHORE: Course = {
  from: [-2050, -900, 600],
  via: [[-2050, -650], [-2550, -330], [-3400, -400], [-4100, -150], [-5000, -260], [-5800, -520], [-6700, -560], [-7400, -1050], [-7450, -1550], [-6800, -2050], [-5900, -1900], [-5350, -1250], [-4800, -1950], [-3700, -2050], [-2900, -1450], [-2100, -1250]],
  to: [-2050, -905, 600],
};

// prettier-ignore
export const RIVERS: (Course & {name: string})[] = [
  {name: 'Runa', from: [15500, -3200, 820], via: [[13000, -2600], [11000, -1400], [9700, -1400], [8300, -1200], [7000, -550], [5600, -950], [4500, -650], [3000, -330], [1900, -640], [800, -540], [0, -560], [-900, -590], [-1500, -780]], to: [-2300, -900, 596]},
  {name: 'Runa', from: [-7200, -1400, 600], via: [[-8300, -1700], [-9500, -2200], [-11000, -2950], [-13000, -3100]], to: [-15500, -4100, 530]},
  {name: 'Müraun Creek', from: [2000, 15500, 1540], via: [[3600, 12350], [5900, 10850], [7900, 8900], [8650, 7200], [10100, 4800], [10400, 2600], [9650, 700], [9700, -800]], to: [9700, -1378, 735]},
  {name: 'Pradél Creek', from: [3200, -15500, 1460], via: [[4300, -12000], [3600, -9000], [4700, -6500], [4800, -5100], [3950, -3200], [4500, -1300]], to: [4500, -648, 650]},
  {name: 'Arven Creek', from: [-9900, 15500, 1570], via: [[-8400, 12000], [-8200, 8400], [-6800, 5600], [-6100, 4400], [-6500, 2800], [-5650, 800]], to: [-5600, -600, 600]},
];

export function createWaterFeatures(): OsmFeature[] {
  return [
    createArea(traceCourse(LAKE_SHORE).map(dropElevation), {
      natural: 'water',
      name: 'Lake Miral',
    }),
    ...RIVERS.map(river =>
      createWay(traceCourse(river).map(dropElevation), {
        waterway: 'river',
        name: river.name,
      }),
    ),
  ];
}
