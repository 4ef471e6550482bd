import { latLngBounds, type Map } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { MapSurfaceProps } from '../types';
import { toLatLng } from './lat-lng';

type Framing = Pick<MapSurfaceProps, 'frame' | 'inset'>;

export function fitFrame(map: Map, { frame, inset }: Framing, animate: boolean): void {
  const { x: width, y: height } = map.getSize();
  // In a very small box the insets would leave no room at all.
  const fits =
    width > (inset.left + inset.right) * 1.3 && height > (inset.top + inset.bottom) * 1.3;
  map.fitBounds(latLngBounds(frame.map(toLatLng)), {
    paddingTopLeft: fits ? [inset.left, inset.top] : [0, 0],
    paddingBottomRight: fits ? [inset.right, inset.bottom] : [0, 0],
    animate,
  });
}

/** Keeps the frame in view through changes and resizes, until the rider moves the map. */
export function useCamera(map: Map, props: MapSurfaceProps, isStill: boolean): void {
  const isFollowing = useRef(true);
  const follow = useEffectEvent((animate: boolean) => {
    if (isFollowing.current) fitFrame(map, props, animate && !isStill);
  });

  useImperativeHandle(props.ref, () => ({
    zoomBy: (steps) => {
      isFollowing.current = false;
      map.setZoom(map.getZoom() + steps, { animate: !isStill });
    },
    recentre: () => {
      isFollowing.current = true;
      fitFrame(map, props, !isStill);
    },
  }));

  const frameKey = JSON.stringify(props.frame);
  useEffect(() => follow(true), [frameKey]);

  useEffect(() => {
    const container = map.getContainer();
    const stopFollowing = (): void => void (isFollowing.current = false);
    const onKey = (event: KeyboardEvent): void => {
      if (/^(Arrow|[+=-])/.test(event.key)) stopFollowing();
    };
    const onTouch = (event: TouchEvent): void => {
      if (event.touches.length > 1) stopFollowing();
    };
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };
    container.addEventListener('keydown', onKey, options);
    container.addEventListener('touchmove', onTouch, options);
    if (map.scrollWheelZoom.enabled()) container.addEventListener('wheel', stopFollowing, options);
    map.on('dragstart dblclick', stopFollowing);

    const resizes = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      map.invalidateSize();
      follow(false);
    });
    resizes.observe(container);
    return () => {
      resizes.disconnect();
      listening.abort();
      map.off('dragstart dblclick', stopFollowing);
    };
  }, [map]);
}
