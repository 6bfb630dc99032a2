const fs = require('node:fs');

// Every test runs as iOS. One that speaks of the platform, or of Android, runs as Android too.
const SAME_ON_ANDROID = fs
  .readdirSync(`${__dirname}/test`, { recursive: true })
  .filter((name) => /\.test\.jsx?$/.test(name))
  .filter((name) => !/\bPlatform\b|BackHandler|[Aa]ndroid/.test(fs.readFileSync(`${__dirname}/test/${name}`, 'utf8')))
  .map((name) => `<rootDir>/test/${name}$`);

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    // The shared rules and their libraries come from the app, as they do in Metro.
    modulePaths: ['<rootDir>/node_modules'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/mocks/empty.js',
      '^(yup|big\\.js)$': '<rootDir>/node_modules/$1',
      '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(?!(', '(?!(nativewind|@shopify|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    testPathIgnorePatterns: ['/node_modules/', ...(platform === 'android' ? SAME_ON_ANDROID : [])],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
