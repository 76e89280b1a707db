import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/IconBadge';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {NameSheet} from '../../../components/NameSheet';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {ToggleRow} from '../../../components/ToggleRow';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {
  type DataScreen,
  MAX_SCREEN_NAME_LENGTH,
} from '../../../domain/dataScreens/dataScreen';
import {type Sport, SPORTS} from '../../../domain/sport';
import {useSheet} from '../../../hooks/useSheet';

interface Props {
  screen: DataScreen;
  onChange(screen: DataScreen): void;
}

/** Opens a sheet with the screen's name and the sports during which it is shown. */
export function ScreenOptionsButton({screen, onChange}: Props): ReactElement {
  const {t} = useTranslation(['dataScreens', 'common']);
  const optionsSheet = useSheet();
  const nameSheet = useSheet();

  function openNameSheet(): void {
    optionsSheet.sheetProps.onClose();
    nameSheet.openSheet();
  }

  function setSportEnabled(changedSport: Sport, isEnabled: boolean): void {
    const sports = SPORTS.filter(sport =>
      sport === changedSport ? isEnabled : screen.sports.includes(sport),
    );
    onChange({...screen, sports});
  }

  const onlySport = screen.sports.length === 1 ? screen.sports[0] : undefined;
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('editor.options')}
        variant="surface"
        onPress={optionsSheet.openSheet}
      />
      <Sheet {...optionsSheet.sheetProps} title={t('editor.options')}>
        <RowGroup>
          <ListRow
            title={t('common:rename')}
            subtitle={screen.name}
            leading={<IconBadge icon="pencil-outline" />}
            onPress={openNameSheet}
          />
          {SPORTS.map(sport => (
            <ToggleRow
              key={sport}
              title={t(`editor.showDuring.${sport}`)}
              subtitle={sport === onlySport ? t('editor.lastSport') : undefined}
              leading={<IconBadge icon={SPORT_ICONS[sport]} />}
              isOn={screen.sports.includes(sport)}
              isDisabled={sport === onlySport}
              onChange={isOn => setSportEnabled(sport, isOn)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <NameSheet
        {...nameSheet.sheetProps}
        title={t('common:rename')}
        initialName={screen.name}
        maxLength={MAX_SCREEN_NAME_LENGTH}
        onSave={name => onChange({...screen, name})}
      />
    </>
  );
}
