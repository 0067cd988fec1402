import { configure } from '@testing-library/react-native';

// The default of 1 second is too short for a whole-app render on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
