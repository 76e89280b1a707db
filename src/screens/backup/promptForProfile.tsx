import difference from 'lodash/difference';
import {IconBadge} from '../../components/IconBadge';
import type {ProfileVersions} from '../../controllers/backup/restoreSettings';
import type {Profile} from '../../domain/profile';
import {convertSpeedToPace, type UnitSystem} from '../../domain/units';
import {formatQuantity} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';
import type {ImportContext} from '../fileImport/fileImporter';

function describeFields(profile: Profile, units: UnitSystem): string[] {
  const pace = convertSpeedToPace(profile.thresholdSpeedMs);
  const values: Record<keyof Profile, string | number | undefined> = {
    weightKg: formatQuantity('mass', profile.weightKg, units),
    units: i18n.t(`unitSystems.${profile.units}`),
    weeklyGoalM: formatQuantity('totalDistance', profile.weeklyGoalM, units),
    ftpW: formatQuantity('power', profile.ftpW, units),
    wPrimeJ: formatQuantity('work', profile.wPrimeJ, units),
    maxHr: formatQuantity('heartRate', profile.maxHr, units),
    thresholdSpeedMs: formatQuantity('pace', pace, units),
    hrZones: profile.hrZones?.join(', '),
    powerZones: profile.powerZones?.join(', '),
    birthYear: profile.birthYear,
    sex: i18n.t(`settings:profile.sexes.${profile.sex ?? 'unspecified'}`),
  };
  return (Object.keys(values) as (keyof Profile)[]).map(field =>
    i18n.t(`backup:profile.fields.${field}`, {value: values[field]}),
  );
}

/** Asks which profile to keep, unless they read the same. */
export async function promptForProfile(
  {backup, phone}: ProfileVersions,
  askQuestion: ImportContext['askQuestion'],
): Promise<Profile> {
  const backupFields = describeFields(backup, phone.units);
  const phoneFields = describeFields(phone, phone.units);
  if (difference(backupFields, phoneFields).length === 0) {
    return phone;
  }
  const index = await askQuestion({
    title: i18n.t('backup:profile.title'),
    message: i18n.t('backup:profile.message'),
    options: [
      {
        title: i18n.t('backup:profile.backup'),
        subtitle: joinDetails(difference(backupFields, phoneFields)),
        leading: <IconBadge icon="backup-restore" />,
      },
      {
        title: i18n.t('backup:profile.phone'),
        subtitle: joinDetails(difference(phoneFields, backupFields)),
        leading: <IconBadge icon="cellphone" />,
      },
    ],
  });
  return index === 0 ? backup : phone;
}
