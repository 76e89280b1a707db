import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardListItem} from '../../../components/CardListItem';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import type {ScreenScrollProps} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {useListSegmentsQuery} from '../../../core/queries/segments.queries';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSignIn} from '../../../hooks/useSignIn';
import {SPACING} from '../../../theme/sizes';
import {SegmentMenuButton} from '../SegmentMenuButton';
import {SegmentThumbnail} from '../SegmentThumbnail';

interface Props {
  scrollProps: ScreenScrollProps;
}

/** Offers the upgrade. A former subscriber can still unpublish or delete their own segments. */
export function LockedSegmentList({scrollProps}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const {data: segments = []} = useListSegmentsQuery();

  const ownSegments = sortBy(
    segments.filter(({source}) => source === 'own'),
    'name',
  );
  return (
    <FlatList
      {...scrollProps}
      data={ownSegments}
      renderItem={({item, index}) => (
        <CardListItem index={index} itemCount={ownSegments.length}>
          <ListRow
            title={item.name}
            subtitle={t(`detail.${item.visibility}`)}
            leading={<SegmentThumbnail segment={item} />}
            trailing={<SegmentMenuButton segment={item} variant="plain" />}
          />
        </CardListItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <UpgradeOffer />
          {ownSegments.length > 0 && (
            <SectionHeader title={t('locked.ownTitle')} />
          )}
        </View>
      }
    />
  );
}

function UpgradeOffer(): ReactElement {
  const {t} = useTranslation('segments');
  const {openUpgrade} = useEntitlement('liveSegments');
  const {isSignedIn, openSignIn} = useSignIn();

  const cause = isSignedIn ? 'locked' : 'signedOut';
  return (
    <EmptyState title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
      {!isSignedIn && (
        <Button label={t('signedOut.action')} onPress={openSignIn} />
      )}
      <Button
        icon="lock-outline"
        label={t('locked.action')}
        variant={isSignedIn ? 'primary' : 'tinted'}
        onPress={openUpgrade}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.l, marginBottom: SPACING.s},
});
