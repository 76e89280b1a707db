import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {Wordmark} from '../../components/Wordmark';
import {selectCurrentSport} from '../../core/selectors/recording';
import {isOutdoorSport} from '../../domain/sport';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {NextWorkoutCard} from '../training/home/NextWorkoutCard';
import {RecentActivitiesCard} from './RecentActivitiesCard';
import {SetupCard} from './SetupCard';
import {StartSection} from './StartSection';
import {WeatherLine} from './WeatherLine';

export function HomeScreen(): ReactElement {
  const sport = useAppSelector(selectCurrentSport);
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Wordmark />
          {/* The weather needs a position, which an indoor ride does not request. */}
          {isOutdoorSport(sport) && <WeatherLine />}
        </View>
      }>
      <StartSection>
        <SetupCard />
      </StartSection>
      <NextWorkoutCard />
      <RecentActivitiesCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    justifyContent: 'space-between',
    marginHorizontal: SPACING.xl,
    marginVertical: 6,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
