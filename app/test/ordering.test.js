import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { newEmail } from '../../testing/client';
import { codeIn } from '../../testing/mailbox';
import {
  field,
  fill,
  launch,
  launchAs,
  press,
  sees,
  seesView,
  stored,
  until,
  withProduct,
} from './drive';
import { phone } from './phone';

const product = withProduct();

const DRIVER = {
  'Full name': "Zoë O'Sample",
  'Date of birth': '03071985',
  'License state': 'tx',
  'License number': '00-481 516',
};

const reachDriverStep = async () => {
  await press('New order');
  await press('Pre-employment', 'radio');
  await press('Continue');
  await field('Full name');
};

test('from sign-in to a paid order and its passport', async () => {
  const email = newEmail();
  phone.location = { lat: 32.7876, lng: -96.7994 };
  launch();
  await fill({ Email: email });
  await press('Send code');
  await field('6-digit code');
  await fill({ '6-digit code': codeIn(await product.mail.next(email)) });
  await sees('No orders yet');
  const [{ password: token }] = phone.keychain.values();
  const user = product.asUser(email, token);

  await reachDriverStep();
  await until(() => screen.getByDisplayValue(email));
  await fill(DRIVER);
  await press('Continue');
  await seesView('map');
  await press(/^Directions to/);
  await press(/^Call /);
  expect(phone.openedUrls).toEqual([
    expect.stringContaining('maps.apple.com'),
    expect.stringMatching(/^tel:\d{10}$/),
  ]);
  await press(/^Choose Sample/);

  await press('Add card');
  const { uri } = (await seesView('webview')).props.source;
  expect(uri).not.toContain(token);
  await fetch(uri, {
    method: 'POST',
    body: new URLSearchParams({ add: '4242' }),
  });
  await press('Done');
  await press('Pay $79.00');
  await press('Passport');
  await seesView('pdf');

  const { orders } = (await user.get('/orders')).body;
  expect(orders).toMatchObject([
    {
      driver: {
        dateOfBirth: '1985-03-07',
        licenseState: 'TX',
        licenseNumber: '00481516',
      },
    },
  ]);
  expect(await user.charges()).toHaveLength(1);
  await until(async () => expect(await stored()).toContain(orders[0].number));
  expect(await stored()).not.toMatch(new RegExp(`${token}|32\\.7876|http:`));
  expect(phone.crashes).toEqual([]);
});

test('the hardware back button goes one step back, then asks before leaving', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchAs(await product.signIn());
  await reachDriverStep();
  await fill(DRIVER);
  const goBack = () => act(async () => listen.mock.lastCall[1]());

  await goBack();
  await sees('Choose a test');
  await goBack();
  await sees('Discard this order?');
  await press('Keep editing');
  await press('Continue');
  expect((await field('Full name')).props.value).toBe(DRIVER['Full name']);
});

test('pulling the list down loads an order placed elsewhere', async () => {
  const user = await product.signIn();
  await launchAs(user);
  await sees('No orders yet');
  await act(() => user.order());
  await act(async () =>
    screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh(),
  );
  expect(
    await screen.findByText('Sam Sample', {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
});
