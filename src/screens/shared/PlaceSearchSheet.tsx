import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  MAX_PLACE_QUERY_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceKind,
} from '../../../contract/geo';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Figure} from '../../components/Figure';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {SearchInput} from '../../components/form/SearchInput';
import {type GeoPoint, measureDistanceM} from '../../domain/geo/point';
import {roundPosition} from '../../domain/geo/roundPosition';
import {formatDistanceFigure} from '../../i18n/formatGuidance';
import {joinDetails} from '../../i18n/joinDetails';
import {useUnits} from '../../i18n/unitsContext';
import {useSearchPlacesQuery} from '../../services/routing.api';

const DEBOUNCE_DELAY_MS = 250;

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  city: 'city-variant-outline',
  town: 'home-city-outline',
  village: 'home-group',
  locality: 'map-marker-outline',
  street: 'road-variant',
  peak: 'image-filter-hdr',
  pass: 'slope-uphill',
  water: 'waves',
  park: 'pine-tree',
  station: 'train',
  food: 'silverware-fork-knife',
  lodging: 'bed-outline',
  bikeShop: 'bike',
  landmark: 'star-outline',
};

interface Props {
  isOpen: boolean;
  /** Places near this point rank higher. */
  center?: GeoPoint;
  /** Called after `onClose`. */
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlaceSearchSheet({
  center,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('routes');

  function handleSelect(place: Place): void {
    sheetProps.onClose();
    onSelect(place);
  }

  return (
    <Sheet {...sheetProps} hasList title={t('search.title')}>
      <PlaceSearch center={center} onSelect={handleSelect} />
    </Sheet>
  );
}

function PlaceSearch({
  center,
  onSelect,
}: Pick<Props, 'center' | 'onSelect'>): ReactElement {
  const {t} = useTranslation('routes');
  const units = useUnits();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const {currentData, isError, isUninitialized, refetch} = useSearchPlacesQuery(
    // The map is often centered on the user.
    {query, ...(center && roundPosition(center))},
    {skip: query.length < MIN_PLACE_QUERY_LENGTH},
  );

  useEffect(() => {
    const timerId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [text]);

  /** The response measures from the rounded position. */
  function getDistanceM(place: Place): number {
    return center ? measureDistanceM(center, place) : place.distanceM;
  }

  function renderStatus(): ReactElement {
    if (isUninitialized) {
      return (
        <Text color="textSecondary" align="center">
          {t('search.hint')}
        </Text>
      );
    }
    if (isError) {
      return (
        <ErrorState
          title={t('search.failedTitle')}
          message={t('search.failedMessage')}
          onRetry={refetch}
        />
      );
    }
    return currentData ? (
      <EmptyState
        icon="map-search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <>
      <SearchInput
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        autoFocus
        onChangeText={setText}
      />
      <FlatList
        data={currentData?.places}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderStatus()}
        renderItem={({item: place}) => (
          <ListRow
            title={place.name}
            subtitle={joinDetails([
              t(`search.kinds.${place.kind}`),
              place.settlementName,
            ])}
            leading={<IconBadge icon={PLACE_ICONS[place.kind]} size={40} />}
            trailing={
              <Figure
                {...formatDistanceFigure(getDistanceM(place), units)}
                size={20}
              />
            }
            onPress={() => onSelect(place)}
          />
        )}
      />
    </>
  );
}
