import type * as Phone from './save-picture';

const SHARP_ON_ANY_SCREEN = 3;

export const savePicture: typeof Phone.savePicture = async (view, fileName) => {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, { scale: SHARP_ON_ANY_SCREEN, logging: false });
  Object.assign(document.createElement('a'), {
    href: canvas.toDataURL('image/png'),
    download: `${fileName}.png`,
  }).click();
  return 'saved';
};
