.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: radial-gradient(
      color-mix(in srgb, var(--label) 25%, transparent) 1px,
      var(--land) 1px
    )
    0 0 / 16px 16px;
  font-family: var(--font);
}

.map .leaflet-bottom {
  bottom: var(--covered);
}

.map.leaflet-container .leaflet-control-attribution {
  margin: 0 0 4px 12px;
  border-radius: 4px;
  background: var(--city);
  color: var(--label);
  font-size: 9px;
}

.map-label span {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--label);
  font-size: 11px;
  white-space: nowrap;
}

.map .map-pin {
  display: grid;
  place-items: end center;
  filter: drop-shadow(0 1px 2px #0005);
}

.map-cluster {
  display: grid;
  place-self: center;
  place-items: center;
  width: 34px;
  height: 34px;
  border: 2px solid var(--ring);
  border-radius: 50%;
  color: var(--ring);
  font-size: 14px;
}

.map-origin {
  border: 3px solid var(--ring);
  border-radius: 50%;
  background: var(--origin);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--origin) 22%, transparent);
}
