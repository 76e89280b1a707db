import {Fragment, type ReactElement} from 'react';
import {Divider} from '../../../components/Divider';
import {StatisticGrid} from '../../../components/StatisticGrid';
import {selectProfile} from '../../../core/slices/profile.slice';
import type {Activity} from '../../../domain/activity/activity';
import {useAppSelector} from '../../../hooks/useStore';
import {listStatisticGroups} from './listStatisticGroups';

interface Props {
  activity: Activity;
}

export function StatisticsPanel({activity}: Props): ReactElement {
  const profile = useAppSelector(selectProfile);
  return (
    <>
      {listStatisticGroups(activity, profile).map((statistics, index) => (
        <Fragment key={statistics[0].label}>
          {index > 0 && <Divider />}
          <StatisticGrid statistics={statistics} />
        </Fragment>
      ))}
    </>
  );
}
