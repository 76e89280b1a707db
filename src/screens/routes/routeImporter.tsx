import {TrackThumbnail} from '../../components/map/TrackThumbnail';
import {selectUnits} from '../../core/slices/profile.slice';
import {createStepOptions} from '../../device/createStepOptions';
import {runTask} from '../../device/runTask';
import {
  convertGpxToRoute,
  hasDistantTracks,
  measureTracks,
} from '../../domain/formats/gpx/convertGpxToRoute';
import {GPX_FORMAT} from '../../domain/formats/gpx/gpxFormat';
import {type GpxDocument, readGpx} from '../../domain/formats/gpx/readGpx';
import {removeExtension} from '../../domain/formats/importFile';
import {formatRouteFigures} from '../../i18n/formatRouteFigures';
import {i18n} from '../../i18n/i18n';
import type {FileImporter, ImportContext} from '../fileImport/fileImporter';

async function chooseTracks(
  gpx: GpxDocument,
  {runtime, taskOptions, askQuestion}: ImportContext,
): Promise<GpxDocument> {
  const units = selectUnits(runtime.store.getState());
  const geometries = await runTask(measureTracks(gpx), runtime.device.clock, {
    signal: taskOptions.signal,
  });
  const trackOptions = geometries.map((geometry, index) => ({
    title:
      gpx.tracks[index].name ??
      i18n.t('routes:tracks.unnamed', {trackNumber: index + 1}),
    subtitle: formatRouteFigures(geometry, units),
    leading: (
      <TrackThumbnail outline={geometry.outline} icon="map-marker-path" />
    ),
  }));
  const allTracksOption = {
    title: i18n.t('routes:tracks.all'),
    subtitle: i18n.t('routes:tracks.allHint'),
    leading: <TrackThumbnail icon="vector-polyline" />,
  };
  const optionIndex = await askQuestion({
    title: i18n.t('routes:tracks.title'),
    message: i18n.t('routes:tracks.message'),
    options: [allTracksOption, ...trackOptions],
  });
  if (optionIndex === 0) {
    return gpx;
  }
  const track = gpx.tracks[optionIndex - 1];
  return {...gpx, name: track.name ?? gpx.name, tracks: [track]};
}

export const ROUTE_IMPORTER: FileImporter = {
  format: GPX_FORMAT,
  async importFile({name, bytes}, context) {
    const {runtime, navigation, taskOptions} = context;
    const {clock} = runtime.device;
    const gpx = await runTask(
      readGpx(bytes),
      clock,
      createStepOptions(taskOptions, 0, 0.7),
    );
    const draft = await runTask(
      convertGpxToRoute(
        hasDistantTracks(gpx) ? await chooseTracks(gpx, context) : gpx,
        removeExtension(name) || i18n.t('routes:importedName'),
      ),
      clock,
      createStepOptions(taskOptions, 0.7, 0.9),
    );
    const routeId = await runtime.routes.addRoute(
      draft,
      createStepOptions(taskOptions, 0.9, 1),
    );
    navigation.navigate('RouteDetail', {routeId});
  },
};
