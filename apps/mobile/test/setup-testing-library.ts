import '@testing-library/react-native/dont-cleanup-after-each';
// It mocks native libraries, so it has to load before any test file imports them.
import 'expo-router/testing-library';

import { cleanup, configure } from '@testing-library/react-native';

// Queries wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup first yields to the event loop, where the running app updates outside `act`.
afterEach(cleanup);
