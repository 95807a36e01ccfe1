const { name, slug, scheme, version, userInterfaceStyle, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  extra: {
    ...extra,
    // Metro's cache depends on this config, so a real hash would clear it at each API change.
    apiClientHash: '',
    // The dev server serves the files in dev/public/.
    privacyPolicyUrl: extra.privacyPolicyUrl || '/privacy.html',
  },
};
