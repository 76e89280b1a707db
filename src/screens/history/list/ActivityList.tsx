import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {CardListItem} from '../../../components/CardListItem';
import {EmptyState} from '../../../components/EmptyState';
import type {ScreenScrollProps} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {ActivityRow} from '../../../components/activity/ActivityRow';
import type {ActivityPage} from '../../../core/queries/activities.queries';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {formatQuantity} from '../../../i18n/formatQuantity';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {listMonthSections} from './listMonthSections';

interface Props extends ScreenScrollProps {
  pages: ActivityPage[];
  header: ReactElement;
  onEndReached(): void;
}

export function ActivityList({
  pages,
  header,
  ...listProps
}: Props): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <SectionList
      {...listProps}
      sections={listMonthSections(pages)}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({section: {month}}) => (
        <View style={styles.spacing}>
          <SectionHeader
            title={formatCalendarDate(month.firstDate, 'month')}
            detail={joinDetails([
              t('activityCount', {count: month.activityCount}),
              formatQuantity('totalDistance', month.distanceM, units),
            ])}
          />
        </View>
      )}
      renderItem={({item, index, section}) => (
        <CardListItem index={index} itemCount={section.data.length}>
          <ActivityRow
            activity={item}
            onPress={() =>
              navigation.navigate('ActivityDetail', {activityId: item.id})
            }
          />
        </CardListItem>
      )}
      ListEmptyComponent={
        <View style={styles.spacing}>
          <EmptyState
            icon="magnify"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  spacing: {paddingBottom: SPACING.s, paddingTop: SPACING.l},
});
