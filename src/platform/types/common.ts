export interface Coordinates {
  lat: number;
  lng: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
