import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {
  selectDataScreen,
  selectDataScreens,
} from '../../../core/slices/dataScreens.slice';
import type {DataScreen} from '../../../domain/dataScreens/dataScreen';
import {SPORTS} from '../../../domain/sport';
import {useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../i18n/i18n';

interface ScreenDraft {
  draft: DataScreen;
  hasUnsavedChanges: boolean;
  setDraft(draft: DataScreen): void;
}

function createEmptyScreen(order: number): DataScreen {
  return {
    id: createUuid(),
    name: i18n.t('dataScreens:list.newName', {screenNumber: order + 1}),
    order,
    layout: 'twoColumns',
    tiles: [],
    sports: [...SPORTS],
  };
}

/** Holds an unsaved copy of a screen, or a new screen if `screenId` is absent. */
export function useScreenDraft(screenId: string | undefined): ScreenDraft {
  const storedScreen = useAppSelector(state =>
    selectDataScreen(state, screenId),
  );
  const screenCount = useAppSelector(state => selectDataScreens(state).length);
  const [initialScreen] = useState(
    () => storedScreen ?? createEmptyScreen(screenCount),
  );
  const [draft, setDraft] = useState(initialScreen);
  return {draft, setDraft, hasUnsavedChanges: !isEqual(draft, initialScreen)};
}
