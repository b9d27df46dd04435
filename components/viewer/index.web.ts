export { LazyPhotoViewer as PhotoViewer } from './LazyPhotoViewer';
