export { CompareScreen as default } from '../src/recipes/CompareScreen';
