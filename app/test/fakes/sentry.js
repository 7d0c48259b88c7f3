import { phone } from '../phone';

export const init = jest.fn();
export const captureException = error => phone.crashes.push(error);
