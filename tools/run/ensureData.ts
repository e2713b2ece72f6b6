import { builtBundle } from '../find/bundle';
import { runMain } from './runMain';

runMain(builtBundle);
