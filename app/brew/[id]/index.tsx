export { BrewDetail as default } from '../../../src/brews/BrewDetail';
