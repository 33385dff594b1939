/* Colours come from the theme, as variables that LeafletStage sets. */
.campus-map-host,
.campus-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.campus-map.leaflet-container {
  width: 100%;
  height: 100%;
  background: var(--map-ground);
  color: var(--map-text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  outline: none;
}

.campus-map-keyed:focus::before {
  content: '';
  position: absolute;
  z-index: 700;
  inset: 0;
  border: 3px solid var(--map-text);
  pointer-events: none;
}

.campus-map-dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9);
}

.campus-map-pickable.leaflet-grab {
  cursor: crosshair;
}

/* With a keyboard, the arrows move the map and Enter drops the pin on this sight. */
.campus-map-pickable.campus-map-keyed:focus::after {
  content: '';
  position: absolute;
  z-index: 700;
  inset: calc(50% - 9px);
  border: 2px solid var(--map-text);
  border-radius: 50%;
  pointer-events: none;
}

.campus-label {
  display: flex;
  justify-content: center;
  font-weight: 500;
  text-align: center;
  white-space: pre;
  unicode-bidi: plaintext;
  text-shadow:
    1px 1px 1px var(--map-ground),
    -1px 1px 1px var(--map-ground),
    1px -1px 1px var(--map-ground),
    -1px -1px 1px var(--map-ground),
    0 0 3px var(--map-ground);
}

.campus-marker {
  position: relative;
  width: 100%;
  height: 100%;
}

.campus-pin,
.campus-dot {
  position: absolute;
  box-sizing: border-box;
  border-radius: 50%;
}

/* A square with one sharp corner, turned so that the corner touches the position. */
.campus-pin {
  left: 7px;
  top: 8px;
  width: 30px;
  height: 30px;
  border: 2px solid var(--map-rim);
  border-bottom-left-radius: 0;
  transform: rotate(-45deg);
}

.campus-pin .campus-pin-eye {
  width: 10px;
  height: 10px;
  margin: 8px;
  border-radius: 50%;
  background: var(--map-rim);
}

[data-kind='destination'] .campus-pin .campus-pin-eye {
  border-radius: 1px;
  transform: rotate(45deg);
}

.campus-dot {
  inset: 11px;
  border: 3px solid var(--map-rim);
}

.campus-tag {
  position: absolute;
  left: 50%;
  bottom: 40px;
  max-width: 124px;
  padding: 2px 8px;
  overflow: hidden;
  transform: translateX(-50%);
  border: 1px solid var(--map-wall);
  border-radius: 12px;
  background: var(--map-control);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

[data-kind='person'] .campus-tag {
  bottom: 36px;
}

.campus-map .leaflet-bottom {
  bottom: var(--map-bottom);
}

.campus-map .leaflet-left .leaflet-control-scale {
  margin: 0 0 12px 16px;
}

.campus-map .leaflet-control-scale-line {
  border-color: var(--map-text);
  background: var(--map-ground);
  color: var(--map-text);
  text-shadow: none;
}

/* Above the recentre button. */
.campus-map.leaflet-container .leaflet-control-zoom {
  display: none;
  margin: 0 13px 68px 0;
  overflow: hidden;
  border: 1px solid var(--map-wall);
  border-radius: 24px;
}

.campus-map.campus-map-roomy .leaflet-control-zoom {
  display: block;
}

.campus-map.leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border: 0;
  background: var(--map-control);
  color: var(--map-text);
  font: 22px/44px system-ui;
  outline-offset: -4px;
}

.campus-map.leaflet-container .leaflet-control-zoom a:active {
  background: var(--map-ground);
}
