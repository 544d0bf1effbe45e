import { useRef, useState } from 'react';

import { Card } from '@/components/common/card';
import { LocationHint } from '@/components/common/location-hint';
import { useBoundField } from '@/components/forms/form-fields';
import { Toggle } from '@/components/forms/toggle';
import { useStore } from '@/contexts/store-context';
import { formatCoordinates } from '@/domain/format';
import { chosenFix, type SessionInput } from '@/domain/forms/session-form';
import { fixOf } from '@/domain/sessions/fix';
import { useLocationObstacle } from '@/hooks/use-location-obstacle';
import { takeFix } from '@/services/location';

import { PlaceNameField } from './place-name-field';

const SEARCH_HINTS = {
  idle: undefined,
  searching: 'Finding you…',
  failed: 'No location found. Name the place instead.',
};

export function LocationFields({ session }: { session: SessionInput }) {
  const store = useStore();
  const obstacle = useLocationObstacle();
  const field = useBoundField('fix');
  const ownFix = fixOf(session);
  const fix = chosenFix(field.value, session);
  const [search, setSearch] = useState<keyof typeof SEARCH_HINTS>('idle');
  const latestToggle = useRef(0);

  const toggle = async (on: boolean) => {
    const turn = ++latestToggle.current;
    // Turned back on, it means where the session was, and not where the writer is now.
    if (on && ownFix) return field.onChange('kept');
    setSearch(on ? 'searching' : 'idle');
    const found = on ? await takeFix(store) : null;
    if (turn !== latestToggle.current) return;
    setSearch(on && !found ? 'failed' : 'idle');
    field.onChange(found);
  };

  return (
    <Card>
      {(ownFix || fix || !obstacle) && (
        <Toggle
          label="Use current location"
          hint={fix ? formatCoordinates(fix.latitude, fix.longitude) : SEARCH_HINTS[search]}
          value={fix !== null || search === 'searching'}
          onChange={toggle}
        />
      )}
      {obstacle && !ownFix && !fix && <LocationHint obstacle={obstacle} />}
      <PlaceNameField {...useBoundField('placeName')} />
    </Card>
  );
}
