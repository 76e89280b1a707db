import {AudioQueue} from './audio/audioQueue';
import type {ControllerContext} from './controllerContext';
import {LocationController} from './location/locationController';
import {PermissionController} from './permissions/permissionController';
import {announceRecording} from './recording/announceRecording';
import {announceSplits} from './recording/announceSplits';
import {announceWarnings} from './recording/announceWarnings';
import {RecordingController} from './recording/recordingController';
import {SnapshotPublisher} from './recording/snapshotPublisher';
import {maintainStorageReserve} from './recording/storageReserve';
import {syncActiveRecording} from './recording/syncActiveRecording';
import {syncActivityHeader} from './recording/syncActivityHeader';
import {syncForegroundService} from './recording/syncForegroundService';
import {syncKeepAwake} from './recording/syncKeepAwake';

/** The controllers that features build on. None of them knows any feature. */
export interface BaseControllers {
  audio: AudioQueue;
  location: LocationController;
  permissions: PermissionController;
  recorder: RecordingController;
  snapshots: SnapshotPublisher;
}

export function createBaseControllers(
  context: ControllerContext,
): BaseControllers {
  const audio = new AudioQueue(context);
  const permissions = new PermissionController(context);
  const location = new LocationController(context, permissions);
  const recorder = new RecordingController(context, location);

  // First, because later listeners read the recorder's status from the store.
  syncActiveRecording(context, recorder);
  syncActivityHeader(context, recorder);
  syncForegroundService(context, recorder);
  syncKeepAwake(context, recorder);
  maintainStorageReserve(context, recorder);
  announceRecording(context, recorder, audio);
  announceSplits(context, recorder, audio);
  announceWarnings(context, recorder, audio);

  return {
    audio,
    location,
    permissions,
    recorder,
    snapshots: new SnapshotPublisher(context, recorder),
  };
}
