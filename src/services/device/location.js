import Geolocation from '@react-native-community/geolocation';

const TIMEOUT_MS = 10000;
const MAX_POSITION_AGE_MS = 60000;
const PERMISSION_DENIED_CODE = 1;

const requestPosition = ({ enableHighAccuracy }) =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      {
        enableHighAccuracy,
        timeout: TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });

export const location = {
  /** Returns `{lat, lng}`, or null if permission is denied or there is no fix. */
  async getPosition() {
    try {
      return await requestPosition({ enableHighAccuracy: true });
    } catch (error) {
      if (error.code === PERMISSION_DENIED_CODE) {
        return null;
      }
      // High accuracy on Android uses GPS alone, which fails indoors and when
      // only approximate location is granted.
      return requestPosition({ enableHighAccuracy: false }).catch(() => null);
    }
  },
};
