import {getElement} from './getElement.js';

/** @import {TrackPosition, ViewerUpdate} from '../../../contract/live' */

const FOLLOW_ZOOM = 14;
/** A longer interval, as in a privacy zone, is drawn as a gap. */
const MAX_LINE_INTERVAL_MS = 20_000;

/**
 * Shifts `lon` by whole turns, so that a line continues across the antimeridian.
 *
 * @param {number} lon
 */
function unwrapLongitude(lon, referenceLon = lon) {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/**
 * The grid stays visible wherever the server has no tile.
 *
 * @param {L.Map} map
 */
function addBaseLayers(map) {
  const {minTileZoom, maxTileZoom} = map.getContainer().dataset;
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const getTileUrl = () =>
    `tiles/${darkScheme.matches ? 'dark' : 'light'}/{z}/{x}/{y}.png`;
  const maxZoom = Number(maxTileZoom);
  L.gridLayer({className: 'grid', maxZoom}).addTo(map);
  const tiles = L.tileLayer(getTileUrl(), {
    attribution: '© OpenStreetMap contributors',
    minZoom: Number(minTileZoom),
    maxZoom,
  }).addTo(map);
  darkScheme.addEventListener('change', () => tiles.setUrl(getTileUrl()));
  map.attributionControl.setPrefix(false);
}

/** Draws the route, track and position, and follows the position until the viewer drags the map. */
export class ShareMap {
  /** @type {[lat: number, lon: number][][]} */
  #sections = [];
  #lastTimeMs = -Infinity;
  /** @type {number | undefined} */
  #lastLon;
  #hasCenteredPosition = false;
  #isFinished = false;

  /** @param {HTMLElement} card Hidden while there is nothing to draw. */
  constructor(card) {
    this.card = card;
    this.recenterButton = getElement('#recenter', card);
    this.map = L.map(getElement('#map', card), {
      // Lines are drawn one map size beyond each edge, so that a pan does not reveal their ends.
      renderer: L.svg({padding: 1}),
      trackResize: false,
    });
    addBaseLayers(this.map);
    this.routeLine = this.#addLine('route');
    this.trackLine = this.#addLine('track');
    this.marker = L.marker([0, 0], {
      icon: L.divIcon({className: 'position', iconSize: [22, 22]}),
      keyboard: false,
      title: 'Last position',
    });
    this.map.on('dragstart', () => (this.recenterButton.hidden = false));
    this.recenterButton.addEventListener('click', () => {
      this.recenterButton.hidden = true;
      this.#moveCamera(true);
    });
    new ResizeObserver(() => this.map.invalidateSize()).observe(card);
  }

  /** @param {Pick<ViewerUpdate, 'isSnapshot' | 'track' | 'route' | 'latestPoint'>} update */
  applyUpdate({isSnapshot, track, route, latestPoint}) {
    const wasFinished = this.#isFinished;
    this.#isFinished = latestPoint?.status === 'finished';
    if (isSnapshot) {
      this.#sections = [];
      this.#lastTimeMs = -Infinity;
      this.routeLine.setLatLngs(
        route.map(section =>
          section.map(([lat, lon]) => this.#unwrapPosition(lat, lon)),
        ),
      );
    }
    track.forEach(position => this.#extendTrack(position));
    this.trackLine.setLatLngs(this.#sections);
    const position = this.#getPosition();
    if (position) {
      this.marker.setLatLng(position).addTo(this.map);
    } else {
      this.marker.remove();
    }
    this.card.hidden = !position && this.routeLine.isEmpty();
    if (!this.card.hidden && this.recenterButton.hidden) {
      this.#moveCamera(isSnapshot || this.#isFinished !== wasFinished);
    }
  }

  /** @param {string} className */
  #addLine(className) {
    return L.polyline([], {className, interactive: false, weight: 5}).addTo(
      this.map,
    );
  }

  /** @type {(lat: number, lon: number) => [lat: number, lon: number]} */
  #unwrapPosition(lat, lon) {
    this.#lastLon = unwrapLongitude(lon, this.#lastLon);
    return [lat, this.#lastLon];
  }

  /** @param {TrackPosition} position */
  #extendTrack([timeMs, lat, lon]) {
    if (timeMs - this.#lastTimeMs > MAX_LINE_INTERVAL_MS) {
      this.#sections.push([]);
    }
    this.#sections.at(-1)?.push(this.#unwrapPosition(lat, lon));
    this.#lastTimeMs = timeMs;
  }

  #getPosition() {
    return this.#sections.at(-1)?.at(-1);
  }

  /** @param {boolean} canFitLine Whether to fit the route before the start, or the track after the finish. */
  #moveCamera(canFitLine) {
    const position = this.#getPosition();
    this.map.invalidateSize();
    if (position && !this.#isFinished) {
      const zoom = this.#hasCenteredPosition ? this.map.getZoom() : FOLLOW_ZOOM;
      this.map.setView(position, zoom, {animate: this.#hasCenteredPosition});
      this.#hasCenteredPosition = true;
    } else if (canFitLine) {
      const line = position ? this.trackLine : this.routeLine;
      this.map.fitBounds(line.getBounds().pad(0.05), {
        animate: false,
        maxZoom: FOLLOW_ZOOM,
      });
    }
  }
}
