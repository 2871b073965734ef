import { Animated } from 'react-native';

// Paper asks for the native animation driver on every platform, and a browser has none.
const { timing } = Animated;
Object.assign(Animated, {
  timing: ((value, config) =>
    timing(value, { ...config, useNativeDriver: false })) as typeof timing,
});
