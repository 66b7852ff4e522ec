export const map = {
  location: {
    denied: 'Location is off for Pinfolio. Allow it in Settings to see where you are.',
    unavailable: 'Couldn’t find your position. Check that location services are on.',
    openSettings: 'Settings',
  },
  picker: {
    map: 'Map for choosing a location',
    pin: 'Chosen location',
    candidate: 'Choose {{name}}',
    placeHint: 'Tap the map to drop the pin',
    moveHint: 'Tap the map to move the pin',
    useMyLocation: 'Use my location',
  },
} as const;
