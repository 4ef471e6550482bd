import { isInsideZone, type TripEnd } from '@rideshare/rules';
import { type Href, router } from 'expo-router';

import { type EndName, restartDraft } from '@/lib/draft-store';
import { useLocationStore } from '@/lib/location-store';
import { dropOffers } from '@/lib/offer-store';

import { useZone } from './use-zone';

type StartTrip = Record<'startTripTo' | 'startTripFrom', (end: TripEnd) => void>;

export function placeHref(end: EndName): Href {
  return { pathname: '/book/place', params: { end } };
}

/** Begins a trip from one of its ends, and opens whichever screen asks for what is still missing. */
export function useStartTrip(go: (href: Href) => void = router.navigate): StartTrip {
  const zone = useZone().data;

  const isOriginKnown = (): boolean => {
    const { point, isLocating } = useLocationStore.getState();
    return point && zone ? isInsideZone(point, zone.polygon) : isLocating;
  };

  return {
    startTripTo: (destination) => {
      dropOffers();
      restartDraft({ destination });
      go(isOriginKnown() ? '/book' : placeHref('origin'));
    },
    startTripFrom: (origin) => {
      dropOffers();
      restartDraft({ origin });
      go(placeHref('destination'));
    },
  };
}
