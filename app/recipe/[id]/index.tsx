export { RecipeDetail as default } from '../../../src/recipes/RecipeDetail';
