import '@expo/metro-runtime';

import { Platform } from 'react-native';

// require() instead of import: the native libraries throw when a browser evaluates them.
if (Platform.OS === 'web') require('./browser');
else require('./phone');
