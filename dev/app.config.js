const { name, slug, scheme, version, userInterfaceStyle, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  // The dev server serves the files in dev/public/.
  extra: { ...extra, privacyPolicyUrl: extra.privacyPolicyUrl || '/privacy.html' },
};
