import {IconBadge} from '../../components/IconBadge';
import {GPX_FORMAT} from '../../domain/formats/gpx/gpxFormat';
import {hasTimedTrack} from '../../domain/formats/gpx/readActivityGpx';
import {i18n} from '../../i18n/i18n';
import {importOpenedActivity} from '../history/import/activityImporter';
import {ROUTE_IMPORTER} from '../routes/routeImporter';
import type {FileImporter} from './fileImporter';

const DESTINATIONS = [
  {
    key: 'route',
    icon: 'map-marker-path',
    importFile: ROUTE_IMPORTER.importFile,
  },
  {key: 'activity', icon: 'history', importFile: importOpenedActivity},
] as const;

/** A recorded track can be the user's own activity, or someone else's to follow. */
export const GPX_IMPORTER: FileImporter = {
  format: GPX_FORMAT,
  async importFile(file, context) {
    if (!hasTimedTrack(file.bytes)) {
      return ROUTE_IMPORTER.importFile(file, context);
    }
    const index = await context.askQuestion({
      title: i18n.t('sharing:import.destination.title'),
      message: i18n.t('sharing:import.destination.message'),
      options: DESTINATIONS.map(({key, icon}) => ({
        title: i18n.t(`sharing:import.destination.${key}`),
        leading: <IconBadge icon={icon} />,
      })),
    });
    return DESTINATIONS[index].importFile(file, context);
  },
};
