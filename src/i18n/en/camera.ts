export const camera = {
  viewfinder: 'Camera, {{subject}}',
  takePhoto: 'Take photo',
  torchOn: 'Turn flashlight on',
  torchOff: 'Turn flashlight off',
  captureFailed: "The camera couldn't take the photo. Try again.",
  access: {
    requestTitle: 'Allow the camera',
    title: 'Camera access is off',
    message: 'Photos have to be taken in the app, so they can serve as proof.',
    allow: 'Allow camera',
    openSettings: 'Open settings',
  },
  error: {
    title: "The camera didn't start",
    message: 'Close any other app that is using it, then try again.',
  },
  attachments: {
    add: 'Add photo',
    photo: 'Photo {{position}}',
    remove: 'Remove photo',
  },
};
