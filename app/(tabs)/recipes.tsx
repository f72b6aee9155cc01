export { RecipesScreen as default } from '../../src/recipes/RecipesScreen';
