import type { Session } from '../records';

export interface Fix {
  latitude: number;
  longitude: number;
}

export function fixOf({ latitude, longitude }: Pick<Session, 'latitude' | 'longitude'>): Fix | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}
