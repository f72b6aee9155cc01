export { GearDetail as default } from '../../../src/gear/GearDetail';
