import isEqual from 'lodash/isEqual';
import type {GeoPoint} from '../geo/point';

export interface WaypointEditor {
  waypoints: GeoPoint[];
  /** The waypoint that the next tap on the map moves. */
  selectedIndex?: number;
  /** The state that undo returns to. */
  previous?: WaypointEditor;
}

export type WaypointEdit =
  | {type: 'add'; point: GeoPoint}
  | {type: 'move'; index: number; point: GeoPoint}
  | {type: 'delete'; index: number}
  | {type: 'select'; index?: number}
  | {type: 'undo'};

/** Drops a waypoint that repeats the one before it, which would be a leg without length. */
function commitWaypoints(
  {selectedIndex, ...previous}: WaypointEditor,
  points: GeoPoint[],
): WaypointEditor {
  const waypoints = points.filter(
    (point, index) => !isEqual(point, points[index - 1]),
  );
  return isEqual(waypoints, previous.waypoints)
    ? previous
    : {waypoints, previous};
}

export function applyWaypointEdit(
  editor: WaypointEditor,
  edit: WaypointEdit,
): WaypointEditor {
  const {waypoints} = editor;
  switch (edit.type) {
    case 'add':
      return commitWaypoints(editor, [...waypoints, edit.point]);
    case 'move':
      return commitWaypoints(
        editor,
        waypoints.map((point, index) =>
          index === edit.index ? edit.point : point,
        ),
      );
    case 'delete':
      return commitWaypoints(
        editor,
        waypoints.filter((_point, index) => index !== edit.index),
      );
    case 'select':
      return {...editor, selectedIndex: edit.index};
    case 'undo':
      return editor.previous ?? editor;
  }
}

export function canReturnToStart({waypoints}: WaypointEditor): boolean {
  return !isEqual(waypoints.at(0), waypoints.at(-1));
}
