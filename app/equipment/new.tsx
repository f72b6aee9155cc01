export { GearEditor as default } from '../../src/gear/GearEditor';
