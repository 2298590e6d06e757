import { router, useLocalSearchParams } from 'expo-router';

/** Which of a tab's views is shown. It lives in the URL, and the first is the default. */
export function useView<View extends string>(views: readonly [View, ...View[]]) {
  const { view } = useLocalSearchParams();
  return {
    value: views.find((name) => name === view) ?? views[0],
    onChange: (chosen: View) => router.setParams({ view: chosen, item: undefined }),
  };
}
