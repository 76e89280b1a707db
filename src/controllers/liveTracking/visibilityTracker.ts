import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import {
  INITIAL_VISIBILITY,
  RESET_VISIBILITY,
  updateVisibility,
  type Visibility,
} from '../../domain/liveTracking/visibility';
import {isOutdoorSport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from '../recording/recordingController';

const PROGRESS_KEY = 'liveVisibility';

/** Follows every activity through the privacy zones, because sharing can start at any time. */
export class VisibilityTracker {
  private visibility = INITIAL_VISIBILITY;

  constructor(
    {store}: ControllerContext,
    private readonly recorder: RecordingController,
  ) {
    recorder.subscribe((event, {activity, recording}) => {
      if (event.type === 'opened') {
        this.visibility =
          (event.progress[PROGRESS_KEY] as Visibility | undefined) ??
          INITIAL_VISIBILITY;
      } else if (event.type === 'updated') {
        const zones = isOutdoorSport(activity.sport)
          ? selectPrivacyZones(store.getState())
          : [];
        this.setVisibility(updateVisibility(this.visibility, recording, zones));
      }
    });
  }

  getVisibility(): Visibility {
    return this.visibility;
  }

  /** Restarts the totals that viewers see from zero. */
  resetTotals(): void {
    this.setVisibility(RESET_VISIBILITY);
  }

  private setVisibility(visibility: Visibility): void {
    if (visibility !== this.visibility) {
      this.visibility = visibility;
      this.recorder.saveProgress(PROGRESS_KEY, visibility);
    }
  }
}
