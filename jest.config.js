module.exports = {
  projects: [
    {
      displayName: 'pure',
      testMatch: [
        '<rootDir>/test/{models,engine,storage,sync,store,utils,dev}/**/*.test.js',
      ],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {configFile: false, presets: ['module:@react-native/babel-preset']},
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
    },
  ],
};
