import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing under it, so it leaves to `home`. */
export const goBack = (home: Href = '/') => (router.canGoBack() ? router.back() : router.replace(home));
