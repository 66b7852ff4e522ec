import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState } from 'react-native';

import { incomingShares } from './incomingShares';

jest.mock('expo-linking');
jest.mock('expo-sharing');

const LINK = 'https://maps.app.goo.gl/abc?g_st=ic&x=1';
let pendingPayloads = [];

beforeEach(() => {
  pendingPayloads = [];
  jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
  jest.mocked(Sharing.getSharedPayloads).mockImplementation(() => pendingPayloads);
  jest.mocked(Sharing.clearSharedPayloads).mockImplementation(() => (pendingPayloads = []));
});

function subscribe() {
  const texts = [];
  incomingShares.subscribe((text) => texts.push(text));
  return texts;
}

function openDeepLink(url) {
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
}

function returnToForeground() {
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitStatus('background');
  emitStatus('active');
}

test('delivers the share that launched the app, with its name and URL', () => {
  pendingPayloads = [
    { shareType: 'text', value: 'Noodle Room' },
    { shareType: 'url', value: LINK },
  ];
  expect(subscribe()).toEqual([`Noodle Room\n${LINK}`]);
});

test('delivers a share once when both the deep link and the foreground event arrive', () => {
  const texts = subscribe();
  pendingPayloads = [{ shareType: 'url', value: LINK }];
  openDeepLink('pinfolio://expo-sharing');
  returnToForeground();
  expect(texts).toEqual([LINK]);
});

test('delivers a share on the next foreground when no deep link arrives', () => {
  const texts = subscribe();
  pendingPayloads = [{ shareType: 'url', value: LINK }];
  returnToForeground();
  expect(texts).toEqual([LINK]);
});

test('discards a shared image', () => {
  pendingPayloads = [{ shareType: 'image', value: 'file:///photo.png' }];
  expect(subscribe()).toEqual([]);
  expect(pendingPayloads).toEqual([]);
});

test('delivers the text of an import link', () => {
  const texts = subscribe();
  openDeepLink(`pinfolio://import?text=${encodeURIComponent(LINK)}`);
  expect(texts).toEqual([LINK]);
});
