import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tier} from '../../contract/entitlements';
import {Chip} from './Chip';

interface Props {
  tier: Tier;
}

/** Marks a locked item with the tier that unlocks it. */
export function TierChip({tier}: Props): ReactElement {
  const {t} = useTranslation();
  return <Chip icon="lock" label={t(`tiers.${tier}`)} variant="selected" />;
}
