import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import type {ExternalFile} from '../../device/documentPicker';
import {useRuntime} from '../../hooks/useRuntime';
import {useSettings} from '../../hooks/useSettings';
import {FIT_IMPORTER} from '../history/import/activityImporter';
import {WORKOUT_IMPORTER} from '../training/workoutImporter';
import {ImportSheets} from './ImportSheets';
import type {FileImporter} from './fileImporter';
import {GPX_IMPORTER} from './gpxImporter';
import {parseFileUrl} from './parseFileUrl';
import {useFileImport} from './useFileImport';

const IMPORTERS: FileImporter[] = [
  GPX_IMPORTER,
  FIT_IMPORTER,
  WORKOUT_IMPORTER,
];

/** Imports the file that another app opens with this one. During onboarding, the file waits. */
export function OpenedFileImporter(): ReactElement {
  const {linking} = useRuntime().device;
  const [{isOnboarded}] = useSettings();
  const {importFile, sheetsProps} = useFileImport(IMPORTERS);
  const [openedFile, setOpenedFile] = useState<ExternalFile>();
  const handleOpenedFile = useEffectEvent(importFile);

  useEffect(() => {
    function handleUrl(url = ''): void {
      setOpenedFile(previousFile => parseFileUrl(url) ?? previousFile);
    }
    linking.getInitialUrl().then(handleUrl);
    return linking.subscribe(handleUrl);
  }, [linking]);

  useEffect(() => {
    if (isOnboarded && openedFile) {
      handleOpenedFile(openedFile);
    }
  }, [isOnboarded, openedFile]);

  return <ImportSheets {...sheetsProps} />;
}
