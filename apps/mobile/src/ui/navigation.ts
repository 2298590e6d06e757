import { type Href, router } from 'expo-router';

/** `fallback` is for a screen that was opened by a link, and so has nothing behind it. */
export const goBack = (fallback: Href): void => (router.canGoBack() ? router.back() : router.replace(fallback));

/** Returns to the tabs that are already open, where a link would stack a second set on top. */
export const openTab = (href: string): void => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));
