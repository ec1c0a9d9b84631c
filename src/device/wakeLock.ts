import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'song';

let queue = Promise.resolve();

/** Calls wait their turn: a release that overtook its request would leave the lock held. */
function inTurn(call: (tag: string) => Promise<void>) {
  // A browser may refuse the lock, on low battery for one. The screen then dims as usual.
  queue = queue.then(() => call(TAG)).catch(() => undefined);
}

/** Keeps the screen on until the function it returns is called. */
export function holdWakeLock(): () => void {
  inTurn(activateKeepAwakeAsync);
  return () => inTurn(deactivateKeepAwake);
}
