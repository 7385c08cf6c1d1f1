const { existsSync } = require('node:fs');
const path = require('node:path');

const { version } = require('../package.json');

// Expo looks for .env in dev/, and the project's is at the root.
const envFilePath = path.join(__dirname, '..', '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

// The native settings come from the development build, which uses the root configuration.
module.exports = {
  name: 'Crewlane',
  slug: 'crewlane',
  version,
  scheme: 'com.crewlane.app',
  platforms: ['ios', 'android', 'web'],
  extra: {
    serverUrl: process.env.PUBLIC_URL,
    serverPort: process.env.PORT || '8000',
    privacyUrl: process.env.PRIVACY_URL || 'https://crewlane.example/privacy',
    supportUrl: process.env.SUPPORT_URL || 'https://crewlane.example/support',
  },
};
