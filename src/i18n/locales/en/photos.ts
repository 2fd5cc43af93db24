export default {
  add: 'Add a photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  noLocation: 'Photos are saved without their location.',
  openSettings: 'Open Settings',
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Allow Topcoat to use the camera in Settings, or carry on without a photo.',
  },
  libraryDenied: {
    title: 'Photo access is off',
    message: 'Allow Topcoat to use your photos in Settings, or carry on without a photo.',
  },
  noCamera: {
    title: 'No camera app was found',
    message: 'Choose a photo from your library instead.',
  },
  unreadable: {
    title: 'That file isn’t a photo',
    message: 'It may be damaged or another kind of file. Choose a different one.',
  },
  recovered: {
    portfolio: 'The photo you just took is in your portfolio.',
    client: 'The photo you just took is on the client’s page.',
  },
  view: 'View',
  missing: 'That photo’s file is no longer on this phone.',
};
