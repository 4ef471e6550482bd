import { Browser, divIcon, Map, marker } from 'leaflet';

import { toLatLng } from './lat-lng';
import type { AddMarker } from './map-context';

type Behaviour = { isEmbedded: boolean; isStill: boolean };

const FAR_ZOOM = 12.5;

export function createMap(container: HTMLElement, { isEmbedded, isStill }: Behaviour): Map {
  const map = new Map(container, {
    zoomControl: false,
    attributionControl: false,
    minZoom: 8,
    maxZoom: 18,
    zoomSnap: 0.25,
    // A hidden screen has no size, so resizing is left to the surface's own observer.
    trackResize: false,
    scrollWheelZoom: !isEmbedded,
    dragging: !(isEmbedded && Browser.mobile),
    inertia: !isStill,
    zoomAnimation: !isStill,
    fadeAnimation: false,
  });
  // The outline and the walks would be read as an image with no name.
  map.getPane('overlayPane')?.setAttribute('aria-hidden', 'true');
  // Leaflet 1.9 would otherwise finish a zoom, and throw, after the map has been removed.
  map.on('unload', () => Object.assign(map, { _animatingZoom: false }));
  map.on('zoomstart viewprereset', () => container.classList.remove('map-settled'));
  map.on('zoomend', () => container.classList.toggle('map-far', map.getZoom() < FAR_ZOOM));
  map.on('moveend', () =>
    // Two frames, so that the markers' new places are painted before they may slide again.
    requestAnimationFrame(() =>
      requestAnimationFrame(() => container.classList.add('map-settled')),
    ),
  );
  return map;
}

/** Markers only show things, so they take neither focus nor taps. */
export function markerAdder(map: Map): AddMarker {
  return (content, point, layer) => {
    const added = marker(toLatLng(point), {
      icon: divIcon({ html: content, className: '', iconSize: [0, 0] }),
      zIndexOffset: layer * 10_000,
      interactive: false,
      keyboard: false,
    }).addTo(map);
    return {
      moveTo: (next, slides) => {
        // A whole fleet's slides would hold up the page, and from far out they are a pixel or two.
        const isSeen = map.getZoom() >= FAR_ZOOM && map.getBounds().contains(toLatLng(next));
        added.getElement()?.classList.toggle('map-pin-moving', slides && isSeen);
        added.setLatLng(toLatLng(next));
      },
      remove: () => void added.remove(),
    };
  };
}
