import { configure } from '@testing-library/react-native';

// No native code runs under Jest, so nothing is measured. These are the libraries' own stand-ins for that.
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 20_000 });
