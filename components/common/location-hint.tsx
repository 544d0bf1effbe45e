import { Linking, Platform } from 'react-native';

import type { LocationObstacle } from '@/services/location';

import { AppText } from './app-text';
import { Button } from './button';
import { Row } from './row';

const ON_PHONE: Record<LocationObstacle, string> = {
  off: Platform.select({
    ios: 'Location Services are off. Turn them on in Settings, under Privacy & Security.',
    default: 'Location is off. Turn it on in the phone’s settings.',
  }),
  denied: 'To note where you write, allow location in this app’s settings.',
  approximate: 'To tell your places apart, allow precise location in this app’s settings.',
};

const IN_BROWSER = 'To note where you write, allow location in the browser’s settings for this site.';

/** Says where location can be allowed, and leads there if the system lets an app do so. */
export function LocationHint({ obstacle }: { obstacle: LocationObstacle }) {
  const onPhone = Platform.OS !== 'web';
  return (
    <Row>
      <AppText variant="caption" fill>
        {onPhone ? ON_PHONE[obstacle] : IN_BROWSER}
      </AppText>
      {onPhone && obstacle !== 'off' && (
        <Button label="Open settings" tone="plain" onPress={() => Linking.openSettings()} />
      )}
    </Row>
  );
}
