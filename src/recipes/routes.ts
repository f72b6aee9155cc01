import { router } from 'expo-router';

export const addRecipe = () => router.navigate('/recipe/new');

export const brewThis = (recipe: string) => router.navigate({ pathname: '/brew/new', params: { recipe } });

export const revise = (id: string) => router.navigate({ pathname: '/recipe/new', params: { revise: id } });

export const compare = (a?: string) => router.navigate({ pathname: '/compare', params: a ? { a } : {} });
