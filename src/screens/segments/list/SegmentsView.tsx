import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {ScreenScrollProps} from '../../../components/Screen';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSignIn} from '../../../hooks/useSignIn';
import {SegmentList} from './SegmentList';

interface Props {
  scrollProps: ScreenScrollProps;
}

export function SegmentsView({scrollProps}: Props): ReactElement {
  const {t} = useTranslation('segments');
  const {isEntitled, openUpgrade} = useEntitlement('liveSegments');
  const {isSignedIn, openSignIn} = useSignIn();

  if (isEntitled) {
    return <SegmentList scrollProps={scrollProps} />;
  }
  const cause = isSignedIn ? 'locked' : 'signedOut';
  return (
    <ScrollView {...scrollProps}>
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
    </ScrollView>
  );
}
