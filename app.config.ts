import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'On Demand Rideshare',
  slug: 'on-demand-rideshare',
  scheme: 'rideshare',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
