import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '../../components/Gradient';
import {Heading} from '../../components/Heading';
import {PageDots} from '../../components/PageDots';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useSettings} from '../../hooks/useSettings';
import type {RootScreenProps} from '../../navigation/types';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {useArchiveRestore} from '../backup/useArchiveRestore';
import {OnboardingHero} from './OnboardingHero';
import {PermissionsStep} from './PermissionsStep';
import {ProfileStep} from './ProfileStep';

const STEPS = ['profile', 'permissions'] as const;
const GRADIENT_HEIGHT = 640;

export function OnboardingScreen({
  navigation,
  route,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation('onboarding');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [, updateSettings] = useSettings();
  const {pickArchive, restoreSheet} = useArchiveRestore(() =>
    navigation.setParams({step: 'permissions'}),
  );

  const step = route.params?.step ?? 'profile';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.surface}]}>
      <Gradient height={GRADIENT_HEIGHT} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <OnboardingHero />
        <View
          style={[
            styles.card,
            isShortWindow && styles.compactCard,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, SPACING.m),
            },
          ]}>
          <PageDots pageCount={STEPS.length} pageIndex={STEPS.indexOf(step)} />
          <Heading title={t(`${step}.title`)} message={t(`${step}.subtitle`)} />
          {step === 'profile' ? (
            <ProfileStep
              onDone={() =>
                navigation.push('Onboarding', {step: 'permissions'})
              }
              onRestore={pickArchive}
            />
          ) : (
            <PermissionsStep
              onDone={() => updateSettings({isOnboarded: true})}
              onBack={navigation.canGoBack() ? navigation.goBack : undefined}
            />
          )}
        </View>
      </ScrollView>
      {restoreSheet}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'flex-end'},
  card: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    gap: SPACING.l,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
  },
  compactCard: {gap: SPACING.s, paddingTop: SPACING.l},
});
