import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {ListSheet} from '../../../components/ListSheet';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {TURN_ICONS} from '../../../components/turnIcons';
import type {Route} from '../../../domain/routes/route';
import {useSheet} from '../../../hooks/useSheet';
import {formatCue} from '../../../i18n/formatCue';

const MAX_FITTED_CUE_COUNT = 6;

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
      <ListSheet
        {...sheetProps}
        title={t('cues.title')}
        items={route.cues}
        maxFittedCount={MAX_FITTED_CUE_COUNT}
        renderItem={cue => (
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
    </>
  );
}
