export { RecipeEditor as default } from '../../../src/recipes/RecipeEditor';
