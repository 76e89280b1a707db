import {IconBadge} from '../../../components/IconBadge';
import {showToast} from '../../../components/Toast';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {importActivityFile} from '../../../controllers/activities/importActivityFile';
import {FIT_FORMAT} from '../../../domain/formats/fit/fitFormat';
import type {ImportFile} from '../../../domain/formats/importFile';
import {OUTDOOR_SPORTS, type Sport} from '../../../domain/sport';
import {i18n} from '../../../i18n/i18n';
import type {FileImporter, ImportContext} from '../../fileImport/fileImporter';

export async function promptForSport(
  fileName: string,
  askQuestion: ImportContext['askQuestion'],
): Promise<Sport> {
  const index = await askQuestion({
    title: i18n.t('sharing:import.sport.title'),
    message: i18n.t('sharing:import.sport.message', {
      fileName: fileName || i18n.t('sharing:import.unnamedFile'),
    }),
    options: OUTDOOR_SPORTS.map(sport => ({
      title: i18n.t(`sports.${sport}`),
      leading: <IconBadge icon={SPORT_ICONS[sport]} />,
    })),
  });
  return OUTDOOR_SPORTS[index];
}

export async function importOpenedActivity(
  file: ImportFile,
  {runtime, navigation, taskOptions, askQuestion}: ImportContext,
): Promise<void> {
  const [{activityId, isDuplicate}] = await importActivityFile(runtime, file, {
    ...taskOptions,
    chooseSport: () => promptForSport(file.name, askQuestion),
  });
  navigation.navigate('ActivityDetail', {activityId});
  if (isDuplicate) {
    showToast('info', i18n.t('sharing:import.duplicate'));
  }
}

export const FIT_IMPORTER: FileImporter = {
  format: FIT_FORMAT,
  importFile: importOpenedActivity,
};
