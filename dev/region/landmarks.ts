import {JUNCTIONS} from './junctions';
import {type OsmFeature, createArea, createNode, createWay} from './osmFeature';
import {createCurve, warpPosition} from './plane';

// prettier-ignore
export function createLandmarks(): OsmFeature[] {
  return [
    createNode(warpPosition(JUNCTIONS.summit), {mountain_pass: 'yes', name: 'Corvo Pass'}),
    createNode([3150, 2600], {place: 'hamlet', name: 'Alp Corvo'}),
    createNode([-3900, -2580], {tourism: 'viewpoint', name: 'Belvedere'}),
    createNode([5040, 5380], {tourism: 'alpine_hut', name: 'Corvo Hospice'}),
    createNode([-130, 65], {amenity: 'cafe', name: 'Café Vélo'}),
    createNode([-2360, -230], {amenity: 'restaurant', name: 'Lido Miral'}),
    createNode([290, 0], {shop: 'bicycle', name: 'Sarnau Cycles'}),
    createNode([-800, -900], {railway: 'station', name: 'Sarnau Station'}),
    createWay(createCurve([[-900, -890], [700, -850], [2000, -950], [3100, -750], [4500, -1050], [5700, -1300], [7000, -1000], [8300, -1550], [11000, -1800], [13000, -2950], [15500, -3500]]), {railway: 'rail'}),
    createArea(createCurve([[-840, -400], [-820, -290], [-500, -380], [0, -370], [450, -360], [720, -250], [760, -510], [0, -530], [-840, -550], [-840, -410]]), {leisure: 'park', name: 'Runa Park'}),
  ];
}
