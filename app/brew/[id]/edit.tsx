export { BrewEditor as default } from '../../../src/brews/BrewEditor';
