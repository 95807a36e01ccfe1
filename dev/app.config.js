const { name, slug, scheme, version, userInterfaceStyle, extra } = require('../app.config');

module.exports = { name, slug, scheme, version, userInterfaceStyle, extra, platforms: ['web'] };
