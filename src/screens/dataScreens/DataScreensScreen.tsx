import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {selectCanAddScreen} from '../../core/selectors/dataScreens';
import {selectIntervalScreen} from '../../core/slices/dataScreens.slice';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {DataScreenListCard} from './DataScreenListCard';
import {DataScreenRow} from './DataScreenRow';

export function DataScreensScreen({
  navigation,
}: RootScreenProps<'DataScreens'>): ReactElement {
  const {t} = useTranslation('dataScreens');
  const intervalScreen = useAppSelector(selectIntervalScreen);
  const canAddScreen = useAppSelector(selectCanAddScreen);
  const {runIfEntitled} = useEntitlement('unlimitedDataScreens');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function openEditor(screenId?: string): void {
    navigation.navigate('DataScreenEditor', {screenId});
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={canAddScreen ? 'plus' : 'lock'}
          label={t('list.add')}
          onPress={canAddScreen ? openEditor : () => runIfEntitled(openEditor)}
        />
      }>
      {scrollProps => (
        <Animated.ScrollView ref={scrollRef} {...scrollProps}>
          <View style={styles.cards}>
            <DataScreenListCard scrollRef={scrollRef} onEdit={openEditor} />
            <Card title={t('list.workouts')}>
              <DataScreenRow
                screen={intervalScreen}
                description={t('list.intervalDescription')}
                onPress={() => openEditor(intervalScreen.id)}
              />
            </Card>
          </View>
        </Animated.ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.m},
});
