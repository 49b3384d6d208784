import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebPage } from '../WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const OFFER_URL = 'https://farefinch.example/offers/1';

function renderWebPage() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<WebPage url={OFFER_URL} {...callbacks} />);
  return callbacks;
}

it.each([
  ['https://bank.example/verify', true],
  ['about:blank', true],
  ['http://farefinch.example/', false],
  ['intent://offer', false],
  ['file:///offer.html', false],
])('answers a request for %s with %s', (url, expected) => {
  renderWebPage();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each([
  ['https://farefinch.example/terms', 'https://farefinch.example/terms'],
  ['http://farefinch.example/terms', OFFER_URL],
])('after a new window for %s, shows %s', (targetUrl, expected) => {
  renderWebPage();

  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });

  expect(screen.root).toHaveProp('source', { uri: expected });
});

it('reports a crashed renderer as an error', () => {
  const { onError } = renderWebPage();

  fireEvent(screen.root, 'renderProcessGone');

  expect(onError).toHaveBeenCalledTimes(1);
});
