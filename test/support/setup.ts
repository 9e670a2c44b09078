jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
// expo-router's testing library installs this mock, whose shared values forget their contents at each render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))
