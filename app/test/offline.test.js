import { once } from 'node:events';
import { createServer } from 'node:http';
import { act, screen } from '@testing-library/react-native';
import {
  launchAs,
  press,
  restart,
  sees,
  seesView,
  stored,
  until,
  withProduct,
} from './drive';
import { phone } from './phone';

const product = withProduct();

const openPassportOnce = async () => {
  const user = await product.signIn();
  const order = await user.order();
  await launchAs(user);
  await press(/Sam Sample/);
  await press('Passport');
  await sees(/^Saved on this phone/);
  const { bytes } = (await seesView('pdf')).props;
  await until(async () => expect(await stored()).toContain(order.number));
  return { user, order, bytes };
};

test('check 9: the passport shows after a cold start in airplane mode', async () => {
  const { bytes } = await openPassportOnce();
  act(() => phone.setOnline(false));
  restart();
  await sees(/^You're offline/);
  await press(/Sam Sample/);
  await press('Passport');
  expect((await seesView('pdf')).props.bytes).toEqual(bytes);
  expect(phone.files()).toEqual([expect.stringMatching(/^Documents\//)]);
});

test('a passport whose order was cancelled on another phone is forgotten', async () => {
  const { user, order } = await openPassportOnce();
  await act(() => user.post(`/orders/${order.id}/cancel`));
  restart();
  await sees('Cancelled');
  await until(() => expect(phone.files()).toEqual([]));
});

test('a 401 signs out and wipes the phone', async () => {
  const { user, order } = await openPassportOnce();
  await act(() => user.post('/auth/sign-out'));
  restart();
  await sees('Send code');
  await until(() => expect(phone.files()).toEqual([]));
  expect(phone.keychain.size).toBe(0);
  expect(await stored()).not.toContain(order.id);
});

test.each([
  ['a 503', 503, '<h1>Service unavailable</h1>'],
  ["a Wi-Fi login page's 200", 200, '<h1>Welcome to the truck stop</h1>'],
])(
  '%s keeps the session, the list and the passport',
  async (_, status, page) => {
    await openPassportOnce();
    const impostor = createServer((request, reply) =>
      reply.writeHead(status, { connection: 'close' }).end(page),
    );
    await once(impostor.listen(0, '127.0.0.1').unref(), 'listening');
    phone.connectTo(`http://127.0.0.1:${impostor.address().port}`);
    restart();

    await sees(/^Couldn't refresh/);
    expect(screen.getByText('Sam Sample')).toBeOnTheScreen();
    expect(phone.keychain.size).toBe(1);
    await press(/^Saved passport/);
    await seesView('pdf');
    impostor.close();
  },
);
