export { BrewsScreen as default } from '../../src/brews/BrewsScreen';
