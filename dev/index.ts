import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { DevApp } from './DevApp';

const DEFAULT_FONT_SIZE = 16;

// react-native-web always reports a `fontScale` of 1. Large-text captures set the root font size.
Dimensions.addEventListener('change', ({ window }) => {
  const { fontSize } = getComputedStyle(document.documentElement);
  window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE;
});

registerRootComponent(DevApp);
