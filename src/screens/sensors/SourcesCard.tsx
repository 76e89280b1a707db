import uniqWith from 'lodash/uniqWith';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DropdownRow} from '../../components/DropdownRow';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {
  selectPreferredSourceIds,
  selectSensors,
  setPreferredSource,
} from '../../core/slices/sensors.slice';
import {isPowerPair} from '../../domain/sensors/powerPair';
import {rankSources, SOURCE_ROLES} from '../../domain/sensors/sources';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

const DROPDOWN_WIDTH = 180;

/** Lets the rider choose the sensor for each value that several of them supply. */
export function SourcesCard(): ReactElement | null {
  const {t} = useTranslation('sensors');
  const dispatch = useAppDispatch();
  const sensors = useAppSelector(selectSensors);
  const preferredIds = useAppSelector(selectPreferredSourceIds);

  const choices = SOURCE_ROLES.map(role => ({
    role,
    // A left and right pair is one source.
    sources: uniqWith(rankSources(sensors, role, preferredIds), isPowerPair),
  })).filter(({sources}) => sources.length > 1);
  if (choices.length === 0) {
    return null;
  }
  return (
    <Card title={t('sources.title')}>
      <Text color="textSecondary">{t('sources.message')}</Text>
      <RowGroup>
        {choices.map(({role, sources}) => (
          <DropdownRow
            key={role}
            label={t(`sources.roles.${role}`)}
            options={sources.map(({id, name}) => ({value: id, label: name}))}
            value={sources[0].id}
            width={DROPDOWN_WIDTH}
            onChange={sensorId =>
              dispatch(setPreferredSource({role, sensorId}))
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
