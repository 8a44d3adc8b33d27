import { resolveApiUrl } from './resolveApiUrl';

const METRO_BUNDLE_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

describe('resolveApiUrl', () => {
  it('returns the configured URL without its trailing slash', () => {
    expect(resolveApiUrl('https://api.example.com/', METRO_BUNDLE_URL)).toBe(
      'https://api.example.com',
    );
  });

  it('defaults to the development server on the Metro host', () => {
    expect(resolveApiUrl(undefined, METRO_BUNDLE_URL)).toBe(
      'http://192.168.1.20:3000',
    );
  });

  it('defaults to localhost for a debug bundle embedded in the app', () => {
    expect(
      resolveApiUrl(undefined, 'file:///Nightround.app/main.jsbundle'),
    ).toBe('http://localhost:3000');
  });
});
