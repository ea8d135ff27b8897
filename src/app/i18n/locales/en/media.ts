import type { Translation } from '../../translation';
import type { media as spanish } from '../es/media';

export const media: Translation<typeof spanish> = {
  photo: {
    add: 'Add photo',
    addHint: 'Take one or choose from your library',
    addShort: 'Add',
    change: 'Change photo',
    count: '{{count}} of {{maxCount}}',
    label: 'Photo {{position}}',
    remove: 'Remove photo {{position}}',
    removeAvatar: 'Remove photo',
    uploading: 'Uploading photo',
    uploadingHint: 'Uploading your photo…',
    uploadFailed: 'The photo was not uploaded',
    uploadFailedHint: '{{reason}} You can also remove it.',
    unreadable: "We couldn't read that photo.",
  },
  source: {
    title: 'Add a photo',
    camera: 'Take a photo',
    cameraHint: 'Daylight looks best',
    library: 'Choose from library',
    libraryHint: 'Use one you already have',
  },
  issue: {
    cameraDenied:
      "We don't have permission to use the camera. Choose a photo from your library or continue without one.",
    libraryDenied:
      "We don't have permission to see your photos. Take one with the camera or continue without one.",
    cameraFailed: "The camera didn't respond. Try again or choose a photo from your library.",
    libraryFailed: "We couldn't open your library. Try again or take a photo.",
  },
  camera: {
    capture: 'Take the photo',
    flip: 'Switch camera',
    retake: 'Retake',
    confirm: 'Use photo',
    preview: 'The photo you took',
  },
  map: {
    pickerLabel: 'Map for choosing the location',
    pin: 'Chosen location',
    hint: 'Tap the map or drag the pin',
    locate: 'Use my location',
    unavailable: 'The map is not available',
    positionFailure: {
      denied: "We don't have permission to see your location. You can set the pin by hand.",
      approximate:
        'Your location is only approximate. Turn on precise location or set the pin by hand.',
      servicesDisabled: "Your phone's location is off. Turn it on or set the pin by hand.",
      timeout: "We couldn't find you. Try again or set the pin by hand.",
    },
  },
  pushChannels: { default: 'Updates and messages', newOrders: 'New orders' },
  time: {
    offset: 'In {{duration}}',
    custom: 'Other time',
    choose: 'Choose a time',
  },
};
