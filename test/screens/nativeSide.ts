import { configure } from '@testing-library/react-native';

// No native code runs under Jest, so nothing is measured. This is the library's own stand-in for that.
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
// It looks for its native module as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

configure({ asyncUtilTimeout: 20_000 });
