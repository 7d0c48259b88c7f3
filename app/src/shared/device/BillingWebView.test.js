import { fireEvent, render, screen } from '@testing-library/react-native';
import { BillingWebView } from './BillingWebView';

const open = () => {
  const onError = jest.fn();
  render(
    <BillingWebView
      url="https://pay.example.com/billing/1"
      label="Billing"
      onError={onError}
    />,
  );
  return { webView: screen.getByTestId('webview'), onError };
};

test.each([
  ['https://pay.example.com/billing/2?added=1', true],
  ['https://PAY.example.com', true],
  ['http://pay.example.com/billing/1', false],
  ['https://pay.example.com:8443/', false],
  ['https://pay.example.com.example.net/', false],
  ['https://pay.example.com@example.net/', false],
  ['https://example.net/https://pay.example.com', false],
  ['tel:3125550100', false],
])('going to %s is allowed: %s', (url, isAllowed) => {
  const { onShouldStartLoadWithRequest } = open().webView.props;
  expect(onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(
    isAllowed,
  );
});

test("a card processor's frame may load inside the page", () => {
  const { onShouldStartLoadWithRequest } = open().webView.props;
  const frame = { url: 'https://example.net/fields', isTopFrame: false };
  expect(onShouldStartLoadWithRequest(frame)).toBe(true);
});

test("a server failure is an error; the page's own refusal is not", () => {
  const { webView, onError } = open();
  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 400 } });
  expect(onError).not.toHaveBeenCalled();
  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 502 } });
  expect(onError).toHaveBeenCalledTimes(1);
});
