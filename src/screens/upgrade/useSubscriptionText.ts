import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {selectSubscription} from '../../core/slices/subscription.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {joinDetails} from '../../i18n/joinDetails';

interface SubscriptionText {
  tierName: string;
  /** Absent if the tier does not expire. */
  validity?: string;
  /** Such as "Plus · Paid until 12 Mar 2027". */
  summary: string;
}

export function useSubscriptionText(): SubscriptionText {
  const {t} = useTranslation(['upgrade', 'common']);
  const {clock} = useRuntime().device;
  const {tier, expiresAt} = useAppSelector(selectSubscription);

  const tierName = t(`common:tiers.${tier}`);
  const validity =
    expiresAt &&
    t(Date.parse(expiresAt) > clock.getTimeMs() ? 'paidUntil' : 'renewalDue', {
      date: moment(expiresAt).format(t('dateFormat')),
    });
  return {tierName, validity, summary: joinDetails([tierName, validity])};
}
