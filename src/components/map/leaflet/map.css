.map-pin {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

/* From far out, full-size vans would bury the zone. */
.map-far [data-testid='van-live'] {
  scale: 0.75;
}

/* Only between moves of the map: while it zooms, Leaflet places the markers itself. */
@media (prefers-reduced-motion: no-preference) {
  .map-settled .map-pin-moving {
    transition: transform 1s ease-out;
  }
}

.leaflet-container:focus-visible {
  outline-offset: -4px;
}
