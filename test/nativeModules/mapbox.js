import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

export const mapboxModule = NativeModules.RNMBXModule;

// The library's own mock lacks these members.
mapboxModule.addCustomHeader = jest.fn();
mapboxModule.EventTypes.CameraChanged = 'CameraChanged';
