const { version } = require('./package.json');

module.exports = {
  name: 'Plait',
  slug: 'plait',
  scheme: 'plait',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  extra: {
    apiUrl: process.env.API_URL || 'http://localhost:8000',
    currencyCode: process.env.CURRENCY_CODE || 'EUR',
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL || '',
    yandexMapsApiKey: process.env.YANDEX_MAPS_API_KEY || '',
    yandexMapsBaseUrl: process.env.YANDEX_MAPS_BASE_URL || '',
  },
};
