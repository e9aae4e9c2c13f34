export const photos = {
  photo: 'Photo',
  take: 'Take photo',
  choose: 'Choose photo',
  shoot: 'Capture',
  remove: 'Remove photo',
  preparing: 'Preparing the photo…',
  noCamera: "The camera is not allowed or not available. Allow it in the phone's settings, or save without a photo.",
  unreadable: 'That picture could not be read or kept. Try another, or save without a photo.',
  noRoom:
    'The record is saved, but its photo is only on this phone: the server has no room for it. Tell whoever runs the server.',
  refused: 'The record is saved, but its photo is only on this phone: the server would not take it.',
  discardQuestion: 'Delete this photo from the phone? Its record stays, without a photo.',
  unavailable: 'The photo cannot be shown. Check the connection; it may also still be on the phone that took it.',
};
