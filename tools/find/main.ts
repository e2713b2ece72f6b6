import { runMain } from '../run/runMain';
import { findCommand } from './command';

runMain(() => findCommand().parseAsync());
