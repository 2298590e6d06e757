export { importStatement, resumeImport } from './importing';
export { previewStatement } from './preview';
export { booksRoutes } from './routes';
