import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {saveDataScreen} from '../../../core/slices/dataScreens.slice';
import {INTERVAL_SCREEN_ID} from '../../../domain/dataScreens/dataScreen';
import {moveTile, setLayout} from '../../../domain/dataScreens/editTiles';
import {useAppDispatch} from '../../../hooks/useStore';
import type {RootScreenProps} from '../../../navigation/types';
import {SPACING} from '../../../theme/sizes';
import {DiscardGuard} from '../../shared/DiscardGuard';
import {AddTileButton} from './AddTileButton';
import {EditTileSheet} from './EditTileSheet';
import {EmptyPreview} from './EmptyPreview';
import {ExampleStepPanels} from './ExampleStepPanels';
import {LayoutBar} from './LayoutBar';
import {PreviewGrid} from './PreviewGrid';
import {ScreenOptionsButton} from './ScreenOptionsButton';
import {usePreviewTiles} from './usePreviewTiles';
import {useScreenDraft} from './useScreenDraft';

export function DataScreenEditorScreen({
  navigation,
  route,
}: RootScreenProps<'DataScreenEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {draft, setDraft, hasUnsavedChanges} = useScreenDraft(
    route.params.screenId,
  );
  const previewTiles = usePreviewTiles(draft);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const isSavedRef = useRef(false);

  function handleDone(): void {
    isSavedRef.current = true;
    dispatch(saveDataScreen(draft));
    navigation.goBack();
  }

  const isEmpty = draft.tiles.length === 0;
  const isIntervalScreen = draft.id === INTERVAL_SCREEN_ID;
  return (
    <>
      <Screen
        title={draft.name}
        onBack={navigation.goBack}
        actions={
          <Button
            label={t('done')}
            size="small"
            variant="headerPrimary"
            isDisabled={isEmpty}
            onPress={handleDone}
          />
        }
        footer={
          <View style={styles.footer}>
            <AddTileButton screen={draft} onChange={setDraft} />
            {!isIntervalScreen && (
              <ScreenOptionsButton screen={draft} onChange={setDraft} />
            )}
          </View>
        }>
        {/* The preview does not scroll, so that a drag in any direction moves a tile. */}
        {() => (
          <Card style={styles.card}>
            <LayoutBar
              screen={draft}
              onChange={layout => setDraft(setLayout(draft, layout))}
            />
            {isIntervalScreen && !isEmpty && <ExampleStepPanels />}
            {isEmpty ? (
              <EmptyPreview />
            ) : (
              <PreviewGrid
                screen={{...draft, tiles: previewTiles}}
                selectedIndex={selectedIndex}
                onSelect={setSelectedIndex}
                onMove={(fromIndex, toIndex) =>
                  setDraft(moveTile(draft, fromIndex, toIndex))
                }
              />
            )}
          </Card>
        )}
      </Screen>
      {selectedIndex !== undefined && (
        <EditTileSheet
          screen={draft}
          tileIndex={selectedIndex}
          selectedKey={previewTiles[selectedIndex].metricKey}
          onChange={setDraft}
          onIndexChange={setSelectedIndex}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        bypassRef={isSavedRef}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: SPACING.s, padding: SPACING.m},
  footer: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
});
