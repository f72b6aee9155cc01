import { bootAhead } from './boot';

// A module of its own, because all of a module's imports run before its first statement.
bootAhead();
