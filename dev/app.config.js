const path = require('node:path');

const appConfig = require('../app.config');

module.exports = (context) => {
  const config = appConfig(context);
  // Expo looks for the favicon from the working directory, and for the other images from this folder.
  return { ...config, web: { ...config.web, favicon: path.resolve(__dirname, config.web.favicon) } };
};
