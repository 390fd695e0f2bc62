import Geolocation from '@react-native-community/geolocation';
import type { LocationProvider } from '../location';

// The permissions adapter owns the system prompt.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'auto' });

export const nativeLocation: LocationProvider = {
  getPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`geolocation failed with code ${code}: ${message}`)),
        { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 },
      );
    }),
};
