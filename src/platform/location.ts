/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Requires the location permission. Rejects when the phone has no position fix in time. */
  getPosition(): Promise<Coordinates>;
}
