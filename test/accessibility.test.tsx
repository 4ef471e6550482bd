import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform, Pressable, Text, TextInput, View } from 'react-native';

import { goTo, openApp, press, see, type } from './support/app';
import { bookTrip, createRider, server, STOPS } from './support/server';

const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];

const isHost = (node) => typeof node.type === 'string';
const isField = (node) => node.type === 'TextInput';
const isControl = (node) => isHost(node) && (isField(node) || 'onClick' in node.props);
const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

/** VoiceOver takes an accessible view as one element, and never reaches what is inside it. */
function isSwallowed(node) {
  for (let outer = node.parent; outer; outer = outer.parent) {
    if (isHost(outer) && outer.props.accessible) return true;
  }
  return false;
}

function faultsOf(control) {
  const { props } = control;
  const role = isField(control) ? 'field' : (props.role ?? props.accessibilityRole);
  const { checked, selected } = props.accessibilityState ?? {};
  const faults = {
    'no name': !nameOf(control)?.trim(),
    'no role': role !== 'field' && !CONTROL_ROLES.includes(role),
    'no state':
      (['checkbox', 'radio', 'switch'].includes(role) && checked === undefined) ||
      (role === 'tab' && selected === undefined),
    'a tab that iOS reads as text':
      role === 'tab' && Platform.OS === 'ios' && !props.accessibilityValue?.text,
    'inside another element': isSwallowed(control),
  };
  return Object.keys(faults)
    .filter((fault) => faults[fault])
    .map((fault) => `${fault}: ${nameOf(control) ?? control.type}`);
}

const controls = () => screen.UNSAFE_root.findAll(isControl);

test('the audit finds a control with no name or role, and one that its parent swallows', () => {
  render(
    <View accessible>
      <Pressable onPress={() => {}}>
        <Text>Go</Text>
      </Pressable>
      <TextInput aria-label="Name" />
    </View>,
  );
  expect(controls().flatMap(faultsOf)).toEqual([
    'no name: View',
    'no role: View',
    'inside another element: View',
    'inside another element: Name',
  ]);
});

test('on every screen, each control has a role, a name and its state, and can be reached', async () => {
  const walked = new Set();
  async function audit(route, heading) {
    await (heading ? see(heading) : screen.findAllByRole('heading'));
    await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
    expect(controls().length).toBeGreaterThan(0);
    expect({ route, faults: controls().flatMap(faultsOf) }).toEqual({ route, faults: [] });
    walked.add(route);
  }

  await server.control('fleet', { paused: true });
  await openApp();
  await audit('index');
  await goTo('/callback');
  await audit('callback');

  const rider = await createRider({ isApproved: true });
  await rider.api('POST', '/places', { label: 'Work', ...STOPS.college });
  const trip = await bookTrip(rider, { inMinutes: 120 });
  await server.tripEvent(trip, 'assigned');
  async function visit(route, heading, sheetOpener) {
    const path = route.replace('(tabs)/', '').replace('/index', '').replace('[id]', trip.id);
    await openApp({ rider, path: `/${path}` });
    await audit(route, heading);
    if (!sheetOpener) return;
    await press(sheetOpener);
    await screen.findByRole('button', { name: 'Close' });
    await audit(route);
  }

  for (const route of ['+not-found', 'help', 'terms']) await visit(route);
  await visit('display', 'Language and display');
  await visit('profile', 'Profile');
  await visit('inbox', 'Notices');
  await visit('nearby', 'Nearby');
  await visit('delete-account', 'Delete account');
  await visit('cards', 'Payment methods', /^Delete /);
  await visit('paratransit', 'Paratransit status', 'Change ID');
  await visit('saved-places', 'Saved places', 'Rename Work');
  await visit('(tabs)/settings', 'Settings', 'Sign out');
  await visit('(tabs)/my-trips', 'My trips');
  await visit('ride/[id]/index', 'Your van is on the way', 'Cancel trip');
  await visit('ride/[id]/van', 'Find my van');
  await server.control('clock', { set: trip.pickupWindowStart });
  for (const event of ['boarded', 'completed']) await server.tripEvent(trip, event);
  await visit('ride/[id]/rate', 'Rate trip');
  await visit('ride/[id]/receipt', 'Receipt');

  await visit('(tabs)/home', 'Hello, Sample');
  await press(/^Where to\?/);
  for (const [heading, stop] of [
    ['Where to?', 'Hospital'],
    ['Where from?', 'Public Library'],
  ]) {
    await audit('book/place', heading);
    await type('Search stops and places', stop);
    await screen.findAllByRole('button', { name: new RegExp(stop) });
    await press(nameOf(screen.getAllByRole('button', { name: new RegExp(stop) })[0]));
  }
  await audit('book/index', 'Your trip');
  await press('Find rides');
  await audit('book/offers', 'Choose a ride');
  await press(/^Choose ride 1/);
  await audit('book/confirm', 'Confirm your ride');

  const routes = readdirSync(join(__dirname, '../src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace('.tsx', ''));
  expect(walked).toEqual(new Set(routes));
});
