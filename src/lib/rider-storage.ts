import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'rider.';

type Forget = () => void | Promise<void>;
const forgetters = new Set<Forget>();

/** An async-storage key for something that belongs to the rider and not to the device. */
export function riderStorageKey(name: string): string {
  return PREFIX + name;
}

/** Runs on sign-out, and when another rider signs in. An expired session forgets nothing. */
export function onRiderForgotten(forget: Forget): void {
  forgetters.add(forget);
}

export async function forgetRider(): Promise<void> {
  await Promise.allSettled([...forgetters].map(async (forget) => forget()));
  // By prefix, so that this also reaches stores whose module has not been loaded.
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
