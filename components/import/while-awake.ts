import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;
/** A browser may refuse, and the work goes on all the same. */
const ignore = () => {};

/** Keeps the screen on until the work ends, because a phone stops an app soon after it locks. */
export async function whileAwake<T>(work: Promise<T>): Promise<T> {
  const tag = `import ${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignore);
  return work.finally(() => void held.then(() => deactivateKeepAwake(tag)).catch(ignore));
}
