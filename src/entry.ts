// SQLite starts first, so that it gets ready while the rest of the app loads.
import './store/openEarly';

import 'expo-router/entry';
