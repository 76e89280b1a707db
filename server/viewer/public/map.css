#map-card {
  align-self: stretch;
  flex: 1;
  min-height: 260px;
  overflow: hidden;
  position: relative;
}

#map {
  background: var(--surface-muted);
  font: inherit;
  inset: 0;
  position: absolute;
  z-index: 0;
}

#recenter {
  background: var(--primary);
  border: 0;
  border-radius: 22px;
  color: var(--on-primary);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  min-height: 44px;
  padding: 0 16px;
  position: absolute;
  right: 12px;
  top: 12px;
}

#recenter:active {
  opacity: 0.7;
}

.grid .leaflet-tile {
  background:
    linear-gradient(var(--border) 1px, transparent 1px),
    linear-gradient(90deg, var(--border) 1px, transparent 1px);
  background-size: 32px 32px;
}

.route {
  stroke: var(--primary);
}

.track {
  stroke: var(--track);
}

.position {
  background: var(--state-color);
  border: 3px solid var(--surface);
  border-radius: 50%;
  box-shadow: 0 0 0 7px color-mix(in srgb, var(--state-color) 30%, transparent);
}

#map .leaflet-bar {
  border: 1px solid var(--border);
  border-radius: 22px;
  margin: 12px;
  overflow: hidden;
}

#map .leaflet-bar a {
  background: var(--surface);
  border-color: var(--border);
  color: var(--text);
  font:
    22px/44px Poppins,
    sans-serif;
  height: 44px;
  width: 44px;
}

#map .leaflet-control-attribution {
  background: var(--surface);
  border-top-left-radius: 8px;
  color: var(--text-secondary);
  font-size: 0.625rem;
  padding: 2px 18px 2px 8px;
}
