export { Tabs as default } from '../../src/shell/Tabs';
