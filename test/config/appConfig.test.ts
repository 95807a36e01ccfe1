const PRODUCTION_ENVIRONMENT = {
  APP_ENV: 'production',
  API_URL: 'https://api.example.com/',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

afterEach(() => jest.restoreAllMocks());

function loadConfig(overrides = {}) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...PRODUCTION_ENVIRONMENT, ...overrides });
  return jest.requireActual('../../app.config');
}

it('removes the trailing slash of API_URL', () => {
  expect(loadConfig().extra.apiUrl).toBe('https://api.example.com');
});

it.each([
  ['API_URL', ''],
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://'],
  ['PRIVACY_POLICY_URL', ''],
])('refuses a production build with %s=%j', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(`${name} must be an https:// URL`);
});

it('accepts a cleartext API_URL in a development build', () => {
  const config = loadConfig({ APP_ENV: '', API_URL: 'http://laptop.example:8000' });

  expect(config.extra.apiUrl).toBe('http://laptop.example:8000');
});

it.each(['GOOGLE_SERVICES_JSON', 'YANDEX_MAPS_API_KEY', 'YANDEX_MAPS_BASE_URL'])(
  'refuses %s without the other setting of its pair',
  (name) => {
    expect(() => loadConfig({ [name]: 'value' })).toThrow('Set both');
  },
);

it('claims poster links on the host of API_URL', () => {
  const { ios, android } = loadConfig();

  expect(ios.associatedDomains).toEqual(['applinks:api.example.com']);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'api.example.com', pathPrefix: '/q/' }] },
  ]);
});

it('claims no link for a cleartext API_URL', () => {
  const { ios, android } = loadConfig({ APP_ENV: '', API_URL: 'http://laptop.example:8000' });

  expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
});
