export { addPhoto, holdPhotos, ownPhotos, photoView } from './photos';
export { sweepUnusedPhotos } from './sweep';
