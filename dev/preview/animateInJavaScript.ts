import { Animated } from 'react-native';

// The app and Paper ask for the native animation driver, and a browser has none.
const { timing } = Animated;
Object.assign(Animated, {
  timing: ((value, config) =>
    timing(value, { ...config, useNativeDriver: false })) as typeof timing,
});
