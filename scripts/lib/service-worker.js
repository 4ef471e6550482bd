/* global APP_FILES */
import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// Runs in the browser, so that the web app starts without a connection. It holds the files of one
// build and nothing else: API calls match no route here.

const HOSTED_PAGES = [/^\/auth\//, /^\/sandbox\//];
const PAGE_TIMEOUT_SECONDS = 5;

/** A proxy answers for a server that is down. */
const failOnServerError = {
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error(`The page answered ${response.status}`);
    return response;
  },
};

precache(APP_FILES);

// The page comes from the server whenever it can, so a release reaches riders on their next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [failOnServerError, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(page, { denylist: HOSTED_PAGES }));
// After the route above, or this one would answer "/" with the stored page.
addRoute();

// A worker that waited for every tab to close would start an older app on a newer offline copy.
self.skipWaiting();
clientsClaim();
