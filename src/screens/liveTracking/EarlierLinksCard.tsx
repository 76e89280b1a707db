import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectEarlierShares} from '../../core/selectors/liveTracking';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {SECONDS_PER_HOUR} from '../../domain/units';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {RevokeButton} from './RevokeButton';

/** Lists the links of saved activities, which work until they expire. */
export function EarlierLinksCard(): ReactElement | null {
  const {t} = useTranslation(['liveTracking', 'common']);
  const {clock} = useRuntime().device;
  const shares = useAppSelector(selectEarlierShares);

  function formatExpiry({expiresAtMs}: LiveShare): string {
    const remainingS = (expiresAtMs - clock.getTimeMs()) / 1000;
    const count = Math.max(1, Math.ceil(remainingS / SECONDS_PER_HOUR));
    return t('earlier.expiry', {count});
  }

  if (shares.length === 0) {
    return null;
  }
  return (
    <Card title={t('earlier.title')}>
      <RowGroup>
        {shares.map(share => (
          <ListRow
            key={share.token}
            title={t('earlier.name', {
              sport: t(`common:sportNouns.${share.sport}`),
            })}
            subtitle={formatExpiry(share)}
            trailing={<RevokeButton share={share} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
