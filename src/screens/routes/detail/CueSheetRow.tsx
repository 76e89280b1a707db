import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Divider} from '../../../components/Divider';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {Sheet} from '../../../components/Sheet';
import {TURN_ICONS} from '../../../components/turnIcons';
import type {Route} from '../../../domain/routes/route';
import {useSheet} from '../../../hooks/useSheet';
import {formatCue} from '../../../i18n/formatCue';

export function CueSheetRow({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const {openSheet, sheetProps} = useSheet();
  return (
    <>
      <ListRow
        title={t('cues.title')}
        subtitle={t(`cues.sources.${route.cueSource}`)}
        leading={<IconBadge icon="directions" />}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} hasList title={t('cues.title')}>
        <FlatList
          data={route.cues}
          ItemSeparatorComponent={Divider}
          renderItem={({item: cue}) => (
            <ListRow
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
          )}
        />
      </Sheet>
    </>
  );
}
