import type { PressableProps } from 'react-native';

/** Extra props for a control that a keyboard's space bar should press. Phones do that by themselves. */
export const pressedBySpace = (_control: PressableProps): object => ({});
