// Drives the whole app, as a user would, against a real server.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { startProduct } from '../../testing/product';
import { App } from '../src/app/App';
import { endSession } from '../src/features/session/sessionStore';
import { storeSessionToken } from '../src/shared/device/sessionVault';
import { phone } from './phone';

const PATIENCE = { timeout: 20_000 };

/** One running product for a test file. Its members exist once the tests start. */
export const withProduct = () => {
  const product = {};
  jest.setTimeout(120_000);
  beforeAll(async () => Object.assign(product, await startProduct()));
  beforeEach(() => phone.connectTo(product.url));
  // Unmounting is not a kill: without this, a throttled cache write reaches the next test.
  afterEach(() => act(endSession));
  afterAll(() => product.stop());
  return product;
};

export const launch = () => render(<App />);

export const launchAs = async user => {
  await storeSessionToken(user.token);
  launch();
};

export const restart = () => {
  screen.unmount();
  launch();
};

export const sees = text => screen.findByText(text, {}, PATIENCE);
export const seesView = testId => screen.findByTestId(testId, {}, PATIENCE);
export const until = check => waitFor(check, PATIENCE);
export const field = label => screen.findByLabelText(label, {}, PATIENCE);

export const press = async (name, role = 'button') => {
  const found = await screen.findAllByRole(
    role,
    { name, disabled: false },
    PATIENCE,
  );
  // A sheet's button comes after the one of the same name that opened it.
  await act(async () => fireEvent.press(found.at(-1)));
};

export const fill = async values => {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await field(label), text);
  }
};

/** Everything in app storage, as one text. */
export const stored = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
