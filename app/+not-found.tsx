export { MissingScreen as default } from '../src/ui/states';
