import { phone } from '../phone';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const FAILURES = { denied: 1, unavailable: 2, timeout: 3 };

export default {
  async getCurrentPosition(succeed, fail) {
    const location = await phone.location;
    if (typeof location === 'string') {
      fail({ ...CODES, code: FAILURES[location], message: location });
    } else {
      succeed({
        coords: { latitude: location.lat, longitude: location.lng },
        timestamp: Date.now(),
      });
    }
  },
};
