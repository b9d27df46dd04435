export * from './DevicePhoto';
export * from './IntakeButtons';
export * from './PhotoGrid';
export * from './PhotoTile';
export * from './ServerPhoto';
export * from './Thumbnails';
export * from './usePhotoIntake';
