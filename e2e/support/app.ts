/** Lets a test open the app as a rider would find it on their own device. */
export function appIn(page) {
  return {
    /**
     * `rider` is signed in, `settings` holds any of the settings store's keys (language, theme,
     * textScale, hideMaps), and `location` is a point that the browser may share.
     */
    async open(path, { rider, settings, location } = {}) {
      if (location) {
        await page.context().grantPermissions(['geolocation']);
        await page.context().setGeolocation({ latitude: location.lat, longitude: location.lon });
      }
      const session = rider && { token: rider.token, riderId: rider.id, hasProfile: true };
      // Any address of the same origin will do for writing its storage.
      await page.goto('/health');
      await page.evaluate(
        (stores) => {
          for (const [name, state] of Object.entries(stores)) {
            if (state) localStorage.setItem(name, JSON.stringify({ state, version: 0 }));
          }
        },
        { session, settings },
      );
      await page.goto(path);
    },
  };
}
