import { useState } from 'react';

import { Card } from '@/components/common/card';
import { PlaceNameField } from '@/components/sessions/place-name-field';
import { useNow } from '@/contexts/use-now';
import { SECOND_MS } from '@/domain/time-units';
import type { ActiveTimer } from '@/domain/timer';
import { useSetting } from '@/hooks/records';
import { useTimerActions } from '@/hooks/use-timer';
import { FIX_LIMIT_SECONDS, LOCATION_DENIED } from '@/services/location';

/** Appears once it is clear that no fix is coming. */
export function TimerPlace({ timer }: { timer: ActiveTimer }) {
  const [name, setName] = useState(timer.placeName);
  const { namePlace } = useTimerActions();
  const denied = useSetting(LOCATION_DENIED);
  const timedOut = useNow() - timer.startedAt > FIX_LIMIT_SECONDS * SECOND_MS;
  if (name === '' && (timer.fix || !(denied || timedOut))) return null;

  return (
    <Card>
      <PlaceNameField
        value={name}
        onChange={(typed) => {
          setName(typed);
          namePlace(typed);
        }}
      />
    </Card>
  );
}
