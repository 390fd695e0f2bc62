import type { Coordinates, LocationProvider } from '../../src/platform/location';

export const FAKE_POSITIONS = {
  seoul: { lat: 37.5648, lng: 126.9812 },
  busan: { lat: 35.1772, lng: 129.0741 },
  jeju: { lat: 33.4946, lng: 126.5302 },
} satisfies Record<string, Coordinates>;

export class FakeLocation implements LocationProvider {
  /** Null simulates a phone without a position fix. */
  position: Coordinates | null = FAKE_POSITIONS.seoul;

  async getPosition(): Promise<Coordinates> {
    if (!this.position) {
      throw new Error('FakeLocation.position is null');
    }
    return this.position;
  }
}
