import { expectNoAxeViolations } from './support/audit';
import { expect, test } from './support/fixtures';

test.use({
  service: {
    flatFareCents: 0,
    paratransitFareCents: 0,
    serviceHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '07:00', close: '19:00' })),
  },
});

test('a free service that is closed gives its next opening, and never asks for a card', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const saturdayNoon = '2027-01-16T18:00:00Z';
  await backend.setClock(saturdayNoon);
  const rider = await backend.addRider({ card: null });
  await app.open('/home', { rider });
  await expect(booking.text(/Rides are free/)).toBeVisible();
  await expect(booking.text(/Next opening: Mon, Jan 18, 7:00\sAM/)).toBeVisible();
  await expectNoAxeViolations(page);

  await booking.fillRequest(await rider.ends());
  await expect(page.getByRole('main').getByText(/closed at that time/)).toBeVisible();
  await expect(booking.submit).toBeDisabled();
  await expectNoAxeViolations(page);
  await booking.button(/^Schedule for Mon, Jan 18, 7:00\sAM/).click();

  await booking.findRides();
  await expect(booking.offers.first()).toContainText('Free');
  await booking.chooseFirstOffer();
  await expect(booking.text('This ride is free. No card is needed.')).toBeVisible();
  await expectNoAxeViolations(page);
  const trip = await rider.get(`/trips/${await booking.book()}`);
  expect(trip).toMatchObject({ mode: 'scheduled', fareCents: 0, paymentState: 'none' });
  expect(await backend.payments()).toEqual([]);
});
