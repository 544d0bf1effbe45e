import { Platform } from 'react-native';

const AT_FIRST = {
  servicesOn: true,
  /** `expired` is a permission for one time that has run out. */
  permission: 'unasked' as 'unasked' | 'granted' | 'approximate' | 'expired' | 'refused',
  /** What the writer answers to the next prompt. */
  answer: 'granted' as 'granted' | 'approximate' | 'refused',
  prompts: 0,
  coords: { latitude: 51.53, longitude: -0.128, accuracy: 30 },
  fixAfterMs: 0,
};

/** The phone's side of location, for a test to set and read. */
export const locationSystem = { ...AT_FIRST };
export const resetLocationSystem = () => void Object.assign(locationSystem, AT_FIRST);

/** As EXForegroundPermissionRequester.m and PermissionsService.kt answer. */
function permissionNow() {
  const { servicesOn, permission } = locationSystem;
  const rough = permission === 'approximate';
  const granted = rough || permission === 'granted';
  if (Platform.OS === 'android') {
    const status = granted ? 'granted' : permission === 'unasked' ? 'undetermined' : 'denied';
    // Android would show its prompt again after a first refusal.
    return {
      status,
      canAskAgain: true,
      android: { accuracy: !granted ? 'none' : rough ? 'coarse' : 'fine' },
    };
  }
  const status = !servicesOn || permission === 'refused' ? 'denied' : granted ? 'granted' : 'undetermined';
  return { status, canAskAgain: status !== 'denied', ios: { accuracy: rough ? 'reduced' : 'full' } };
}

/** Stands in for expo-location. */
export const expoLocation = {
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: async () => locationSystem.servicesOn,
  getForegroundPermissionsAsync: async () => permissionNow(),
  async requestForegroundPermissionsAsync() {
    const { status, canAskAgain } = permissionNow();
    if (status !== 'granted' && canAskAgain) {
      locationSystem.prompts++;
      locationSystem.permission = locationSystem.answer;
    }
    return permissionNow();
  },
  async getCurrentPositionAsync() {
    if (locationSystem.fixAfterMs > 0)
      await new Promise((found) => setTimeout(found, locationSystem.fixAfterMs));
    if (!locationSystem.servicesOn) throw new Error('Current location is unavailable');
    return { coords: locationSystem.coords };
  },
};
