import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {Wordmark} from '../../components/Wordmark';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {NextWorkoutCard} from '../training/home/NextWorkoutCard';
import {RecentActivitiesCard} from './RecentActivitiesCard';
import {SetupCard} from './SetupCard';
import {StartSection} from './StartSection';
import {WeatherLine} from './WeatherLine';

export function HomeScreen(): ReactElement {
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Wordmark />
          <WeatherLine />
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
