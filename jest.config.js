const transform = {
  '\\.[jt]s$': [
    'babel-jest',
    {configFile: false, presets: ['module:@react-native/babel-preset']},
  ],
};

module.exports = {
  projects: [
    {
      displayName: 'pure',
      testMatch: [
        '<rootDir>/test/{models,engine,storage,sync,store,utils,translations,dev}/**/*.test.js',
      ],
      transform,
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
    },
    {
      displayName: 'native',
      testMatch: ['<rootDir>/test/{platform,native}/**/*.test.js'],
      // The libraries run their phone code, over fakes of their native modules.
      haste: {defaultPlatform: 'native', platforms: ['native']},
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!.*react-native-(async-storage|haptic-feedback|keep-awake)/)',
      ],
    },
  ],
};
