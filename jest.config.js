const ES_MODULE_PACKAGES = [
  'clipper2-ts',
  'd3-',
  '@noble/',
  'internmap',
  '@mapbox/tilebelt',
  'make-plural',
  'qr/',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@expo',
  'expo',
  'nativewind',
  'standard-navigation',
];

// Tests in these directories need React Native. All others run in plain Node, which starts faster.
const REACT_NATIVE_TEST_DIRECTORIES = '<rootDir>/test/(app|components|hooks|platform|screens)/';

process.env.TZ = 'UTC';

const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: [REACT_NATIVE_TEST_DIRECTORIES],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`${testDirectories}**/*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setRenderingTimeout.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyStylesheet.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 20_000,
  projects: [
    logicProject,
    createPhoneProject('ios', REACT_NATIVE_TEST_DIRECTORIES),
    createPhoneProject('android', '<rootDir>/test/(app|platform)/'),
  ],
};
