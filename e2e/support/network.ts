/** Makes the app check that the server answers, which also tells it the server's time. */
export function reportNetworkChange(page) {
  return page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
