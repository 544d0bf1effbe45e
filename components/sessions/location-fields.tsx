import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { LocationHint } from '@/components/common/location-hint';
import { useBoundField } from '@/components/forms/form-fields';
import { Toggle } from '@/components/forms/toggle';
import { useStore } from '@/contexts/store-context';
import { formatCoordinates } from '@/domain/format';
import { chosenFix, type SessionInput } from '@/domain/forms/session-form';
import { fixOf, type Fix } from '@/domain/sessions/fix';
import { placeNameAt } from '@/domain/sessions/places';
import { useProjects, useSessionLog } from '@/hooks/records';
import { useLocationObstacle } from '@/hooks/use-location-obstacle';
import { takeFix } from '@/services/location';

import { PlaceNameField } from './place-name-field';

const SEARCH_HINTS = {
  idle: undefined,
  searching: 'Finding you…',
  failed: 'No location found. Name the place instead.',
};

export function LocationFields({ session, timed = false }: { session: SessionInput; timed?: boolean }) {
  const store = useStore();
  const { getValues } = useFormContext();
  const obstacle = useLocationObstacle();
  const field = useBoundField('fix');
  const ownFix = fixOf(session);
  const fix = chosenFix(field.value, session);
  const [search, setSearch] = useState<keyof typeof SEARCH_HINTS>('idle');
  const latestToggle = useRef(0);

  const name = useBoundField('placeName');
  const projects = useProjects();
  const sessionsOf = useSessionLog();
  const takeNameAt = (spot: Fix | null) => {
    const known =
      spot &&
      placeNameAt(
        projects.map(({ id }) => sessionsOf(id)),
        spot,
      );
    if (known && getValues('placeName') === '') name.onChange(known);
  };
  // The timer's fix may arrive after the form has opened.
  const onTimerFix = useEffectEvent(() => takeNameAt(fix));
  const hasTimerFix = timed && ownFix !== null;
  useEffect(() => {
    if (hasTimerFix) onTimerFix();
  }, [hasTimerFix]);

  const toggle = async (on: boolean) => {
    const turn = ++latestToggle.current;
    // Turned back on, it means where the session was, and not where the writer is now.
    if (on && ownFix) return field.onChange('kept');
    setSearch(on ? 'searching' : 'idle');
    const found = on ? await takeFix(store) : null;
    if (turn !== latestToggle.current) return;
    setSearch(on && !found ? 'failed' : 'idle');
    field.onChange(found);
    takeNameAt(found);
  };

  return (
    <>
      <PlaceNameField {...name} />
      {(ownFix || fix || !obstacle) && (
        <Toggle
          label="Use current location"
          hint={fix ? formatCoordinates(fix.latitude, fix.longitude) : SEARCH_HINTS[search]}
          value={fix !== null || search === 'searching'}
          onChange={toggle}
        />
      )}
      {obstacle && !ownFix && !fix && <LocationHint obstacle={obstacle} />}
    </>
  );
}
