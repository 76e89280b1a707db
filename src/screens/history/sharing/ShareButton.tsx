import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import type {Activity} from '../../../domain/activity/activity';
import {useSheet} from '../../../hooks/useSheet';
import {ActivityFileSheet} from './ActivityFileSheet';
import {ServiceTargets} from './ServiceTargets';

interface Props {
  activity: Activity;
  variant: ButtonVariant;
}

export function ShareButton({activity, variant}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const {openSheet, sheetProps} = useSheet();
  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('share.title')}
        variant={variant}
        onPress={openSheet}
      />
      <ActivityFileSheet
        {...sheetProps}
        title={t('share.title')}
        activity={activity}
        scope="shared">
        <ServiceTargets activityId={activity.id} onClose={sheetProps.onClose} />
      </ActivityFileSheet>
    </>
  );
}
