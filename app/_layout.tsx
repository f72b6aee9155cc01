export { Root as default } from '../src/shell/Root';
export { CrashScreen as ErrorBoundary } from '../src/shell/failures';
