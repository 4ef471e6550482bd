import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { reservePopup } from './popup';

/** Where the sign-in page and the card page send the rider back to. */
export function callbackUrl(): string {
  return makeRedirectUri({ scheme: 'rideshare', path: 'callback' });
}

/** Answers the query that the page came back with, or null if the rider closed it. */
export async function visitHostedPage(url: Promise<string>): Promise<URLSearchParams | null> {
  const popup = reservePopup();
  try {
    const result = await openAuthSessionAsync(await url, callbackUrl(), { windowName: popup.name });
    return result.type === 'success' ? new URL(result.url).searchParams : null;
  } finally {
    popup.close();
  }
}
