import { resolveApiBaseUrl } from './apiBaseUrl';

test('a development build uses the server on the computer that runs Metro', () => {
  const sources = { configuredUrl: undefined, metroHost: '192.168.1.20:8081', isDevelopment: true };
  expect(resolveApiBaseUrl(sources)).toBe('http://192.168.1.20:3000');
});

test.each([true, false])('an HTTPS address is used when isDevelopment is %s', (isDevelopment) => {
  const sources = { configuredUrl: 'https://api.example.com', metroHost: undefined, isDevelopment };
  expect(resolveApiBaseUrl(sources)).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses %p',
  (configuredUrl) => {
    const sources = { configuredUrl, metroHost: undefined, isDevelopment: false };
    expect(() => resolveApiBaseUrl(sources)).toThrow('https://');
  },
);
