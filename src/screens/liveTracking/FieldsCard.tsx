import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIVE_FIELDS, type LiveField} from '../../../contract/live';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {
  selectLiveFields,
  toggleLiveField,
} from '../../core/slices/liveTracking.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ColorName} from '../../theme/colors';

const FIELD_ICONS: Record<LiveField, {name: IconName; color: ColorName}> = {
  position: {name: 'map-marker', color: 'track'},
  route: {name: 'map-marker-path', color: 'primary'},
  distance: {name: 'map-marker-distance', color: 'primary'},
  movingTime: {name: 'timer-outline', color: 'primary'},
  speed: {name: 'speedometer', color: 'speed'},
  ascent: {name: 'trending-up', color: 'elevation'},
  heartRate: {name: 'heart', color: 'heartRate'},
  power: {name: 'lightning-bolt', color: 'power'},
  cadence: {name: 'rotate-right', color: 'cadence'},
};

export function FieldsCard(): ReactElement {
  const {t} = useTranslation('liveTracking');
  const dispatch = useAppDispatch();
  const sharedFields = useAppSelector(selectLiveFields);
  return (
    <Card title={t('fields.title')}>
      <Text variant="caption" color="textSecondary">
        {t('fields.hint')}
      </Text>
      <RowGroup>
        {LIVE_FIELDS.map(field => (
          <ToggleRow
            key={field}
            title={t(`fields.names.${field}`)}
            leading={<Icon {...FIELD_ICONS[field]} />}
            isOn={sharedFields.includes(field)}
            onChange={() => dispatch(toggleLiveField(field))}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
