/** Invented places around the simulated flight. Each of photoSeeds is a photo that `drawPhoto` draws. */
export const SAMPLE_BOOKMARK_SETS = [
  {
    name: 'House thermals',
    kind: 'thermal',
    bookmarks: [
      { name: 'South spur', lat: 47.312, lon: 11.41, description: 'Works from about 11:00.' },
      { name: 'Quarry', lat: 47.352, lon: 11.49, description: '' },
    ],
  },
  {
    name: 'Landing fields',
    kind: 'landing',
    bookmarks: [
      {
        name: 'Club landing field',
        lat: 47.288,
        lon: 11.392,
        description: 'Left-hand circuit. Power line along the east edge. Pack up beside the hut.',
        photoSeeds: [2, 7],
      },
      {
        name: 'Meadow by the chapel',
        lat: 47.318,
        lon: 11.47,
        description: 'Only after mowing. Strong valley wind in the afternoon.',
        photoSeeds: [4],
      },
      { name: 'Gravel bank', lat: 47.41, lon: 11.57, description: 'Emergency only. No road.' },
    ],
  },
  {
    name: 'Karwendel launches',
    kind: 'launch',
    bookmarks: [
      {
        name: 'Seegrube',
        lat: 47.306,
        lon: 11.379,
        description:
          'Steep grass slope below the cable car station. Best in S to SE up to 20 km/h. Never in föhn.',
        photoSeeds: [3, 1, 5],
      },
      {
        name: 'Hafelekar',
        lat: 47.316,
        lon: 11.362,
        description: 'Short run over scree, for experienced pilots.',
        photoSeeds: [10],
      },
      {
        name: 'Hinterhorn',
        lat: 47.335,
        lon: 11.565,
        description: 'Wide meadow, toll road to the top.',
        photoSeeds: [8],
      },
      { name: 'Zwölferkopf', lat: 47.427, lon: 11.695, description: 'Evening soaring in NE.' },
    ],
  },
];
