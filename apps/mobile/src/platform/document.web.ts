import type * as Phone from './document';

export const setDocument: typeof Phone.setDocument = ({ title, language }) => {
  document.title = title;
  document.documentElement.lang = language;
};
