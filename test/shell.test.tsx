import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { QueryState } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { Heading, Text } from '@/components/ui/text';
import * as useZoneModule from '@/hooks/use-zone';
import * as crashes from '@/lib/crashes';
import { useSettings } from '@/lib/settings-store';

import { goOffline, goOnline, goTo, openApp, press, see } from './support/app';
import { device } from './support/device';
import { createRider } from './support/server';

const focusMoves = () =>
  AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([{ props }]) => props.accessibilityLabel ?? props.children,
  );

beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

describe('primitives', () => {
  test('a disabled button shows and says why, and a busy one ignores presses', () => {
    const onPress = jest.fn();
    render(<Button label="Book" disabledReason="Choose a place first." onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Book', disabled: true }));
    expect(screen.getByText('Choose a place first.')).toBeVisible();
    expect(screen.getByHintText('Choose a place first.')).toBeDisabled();

    screen.rerender(<Button label="Book" isLoading onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Book', busy: true }));
    expect(onPress).not.toHaveBeenCalled();

    screen.rerender(<Button label="Book" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Book' }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('a stepper says each new value once, and rests the focus on the count at its limit', async () => {
    function Party() {
      const [value, setValue] = useState(1);
      const words = { label: 'Party', decreaseLabel: 'Fewer', increaseLabel: 'More' };
      return <Stepper {...words} value={value} min={1} max={3} onChange={setValue} />;
    }
    render(<Party />);
    await press('More');
    await press('More');
    expect(device.announcements).toEqual(['Party: 2', 'Party: 3']);
    expect(screen.getByRole('button', { name: 'More' })).toBeDisabled();
    expect(focusMoves()).toEqual([3]);
  });

  test('reading text doubles at 200%, and a title stays larger than it', () => {
    useSettings.setState({ textScale: 2 });
    render(
      <>
        <Heading level={1}>Title</Heading>
        <Text spoken="11 minutes">11 min</Text>
      </>,
    );
    expect(screen.getByLabelText('11 minutes')).toHaveStyle({ fontSize: 32 });
    expect(screen.getByRole('heading')).toHaveStyle({ fontSize: 38 });
  });

  test('a list is not called empty while it loads, and keeps its rows when a refetch fails', () => {
    const show = (query) => (
      <QueryState query={query} empty={<Text>None</Text>}>
        {(rows) => <Text>{rows.join()}</Text>}
      </QueryState>
    );
    render(show({}));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByText('None')).toBeNull();
    screen.rerender(show({ data: [] }));
    expect(screen.getByText('None')).toBeVisible();
    screen.rerender(show({ data: ['Row'], error: new Error() }));
    expect(screen.getByText('Row')).toBeVisible();
  });

  test('a long drag closes a sheet, a short one does not, and the focus goes back', async () => {
    function Opener() {
      const [isOpen, setIsOpen] = useState(false);
      return (
        <>
          <Button label="Open" onPress={() => setIsOpen(true)} />
          <Sheet title="Details" isOpen={isOpen} onClose={() => setIsOpen(false)} />
        </>
      );
    }
    const drag = (translationY) =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('sheet-drag'), [
          { translationY: 0 },
          { translationY },
        ]),
      );
    render(<Opener />);
    await press('Open');
    await drag(30);
    expect(screen.getByRole('heading', { name: 'Details' })).toBeVisible();
    await drag(200);
    expect(screen.queryByText('Details')).toBeNull();
    await waitFor(() => expect(focusMoves().at(-1)).toBe('Open'));
  });
});

describe('the shell', () => {
  test('signed out, a rider’s screen leads to Welcome, from which Help is open', async () => {
    await openApp({ path: '/cards' });
    await screen.findByRole('button', { name: 'Sign in' });
    await press('Español');
    await press('Ayuda');
    await screen.findByRole('button', { name: /^Llamar al \(\d{3}\)/ });
    await waitFor(() => expect(focusMoves().at(-1)).toBe('Ayuda'));
    expect(screen.queryByRole('button', { name: 'Iniciar sesión' })).toBeNull();
  });

  test('every screen but the open ones needs a session', async () => {
    await openApp();
    const paths = getMockContext('./src/app')
      .keys()
      .filter((file) => !/_layout|not-found|callback|display|help|terms|^\.\/index/.test(file))
      .map((file) => file.replace(/^\.|\/\(tabs\)|(\/index)?\.tsx$/g, '').replace('[id]', '1'));
    expect(paths).toEqual(expect.arrayContaining(['/home', '/book', '/ride/1/van']));
    for (const path of paths) {
      await goTo(path);
      expect([path, screen.queryAllByRole('button', { name: 'Sign in' }).length]).toEqual([
        path,
        1,
      ]);
    }
  });

  test('going offline is said once, however many screens are open', async () => {
    await openApp({ rider: await createRider(), path: '/settings' });
    await press('Help');
    await see('Talk to a person');
    await goOffline();
    expect(screen.getAllByText('Offline')).toHaveLength(1);
    await goOnline();
    expect(device.announcements).toEqual([expect.stringMatching(/no connection/), 'Back online.']);
  });

  test('a crash is reported, and its screen restarts the app', async () => {
    await openApp({ path: '/terms' });
    const failure = new Error('Broken');
    const report = jest.spyOn(crashes, 'reportError');
    const silence = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(useZoneModule, 'useZone').mockImplementation(() => {
      throw failure;
    });
    await press('Help');
    await see('Something went wrong');
    expect(report).toHaveBeenCalledWith(failure);
    broken.mockRestore();
    silence.mockRestore();
    globalThis.expo.reloadAppAsync = jest.fn();
    await press('Back to the start');
    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
