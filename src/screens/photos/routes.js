import { AddPhotosScreen } from './add/AddPhotosScreen.js';
import { CropPhotoScreen } from './crop/CropPhotoScreen.js';
import { PhotoViewerScreen } from './viewer/PhotoViewerScreen.js';

export const photoRoutes = [
  { name: 'AddPhotos', component: AddPhotosScreen, isModal: true },
  { name: 'CropPhoto', component: CropPhotoScreen, isModal: true },
  { name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true },
];
