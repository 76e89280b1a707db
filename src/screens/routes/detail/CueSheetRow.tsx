import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Cue} from '../../../../contract/geo';
import {Divider} from '../../../components/Divider';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {TURN_ICONS} from '../../../components/turnIcons';
import type {Route} from '../../../domain/routes/route';
import {useSheet} from '../../../hooks/useSheet';
import {formatCue} from '../../../i18n/formatCue';

/** Fewer cues would leave most of a list sheet empty. */
const MIN_LIST_CUE_COUNT = 7;

export function CueSheetRow({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const {openSheet, sheetProps} = useSheet();

  function renderCue(cue: Cue, index: number): ReactElement {
    return (
      <ListRow
        key={index}
        title={formatCue(cue)}
        leading={<IconBadge icon={TURN_ICONS[cue.turn]} size={40} />}
        trailing={
          <QuantityFigure
            quantity="distance"
            value={route.distancesM[cue.index]}
            size={20}
          />
        }
      />
    );
  }

  const hasList = route.cues.length >= MIN_LIST_CUE_COUNT;
  return (
    <>
      <ListRow
        title={t('cues.title')}
        subtitle={t(`cues.sources.${route.cueSource}`)}
        leading={<IconBadge icon="directions" />}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} hasList={hasList} title={t('cues.title')}>
        {hasList ? (
          <FlatList
            data={route.cues}
            ItemSeparatorComponent={Divider}
            renderItem={({item, index}) => renderCue(item, index)}
          />
        ) : (
          <RowGroup>{route.cues.map(renderCue)}</RowGroup>
        )}
      </Sheet>
    </>
  );
}
