import { Image } from 'expo-image';

/** Drawn in white, for a teal ground. */
export const BrandMark = ({ size }: { size: number }) => (
  <Image
    source={require('../../../assets/mark.png')}
    accessibilityLabel=""
    alt=""
    style={{ width: size, height: size }}
  />
);
