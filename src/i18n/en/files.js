export default {
  progress: {
    title: 'Importing…',
    position: 'File %{fileNumber} of %{fileCount}',
    hide: 'Hide',
  },
  choice: {
    kindTitle: 'Import as',
    kinds: {
      route: { title: 'Route', subtitle: 'Follow it from point to point' },
      flight: { title: 'Flight', subtitle: 'Add it to your logbook and replay it' },
      bookmarks: { title: 'Bookmarks', subtitle: 'Keep the places as a set on the map' },
    },
    itemTitles: { route: 'Choose a route', flight: 'Choose a flight' },
    pointCount: { one: '%{text} point', other: '%{text} points' },
    skip: 'Never import this file',
    importAll: 'Import all %{itemCount}',
  },
  report: {
    imported: 'Import finished',
    failed: 'Could not read file',
    batch: 'Finished: %{doneCount} of %{totalCount}',
    show: 'Show',
  },
  notes: {
    unreadableLetters:
      'Some letters in the names were unreadable; positions and heights are correct. Save the file as UTF-8 and import it again.',
    thinned: {
      one: 'The line was simplified from %{sourceCount} to %{count} point.',
      other: 'The line was simplified from %{sourceCount} to %{count} points.',
    },
    unclearElevations: {
      one: 'The elevation “%{value}” is unclear and stays unknown. Write it like 1460 and import the file again.',
      other:
        '%{count} elevations such as “%{value}” are unclear and stay unknown. Write them like 1460 and import the file again.',
    },
    skippedPoints: {
      one: '%{count} damaged track point was left out.',
      other: '%{count} damaged track points were left out.',
    },
    skippedWaypoints: {
      one: '%{count} waypoint has no readable position and was left out: “%{name}”.',
      other: '%{count} waypoints have no readable position and were left out, first “%{name}”.',
    },
  },
  errors: {
    empty: 'The file is empty. Copy or download it again.',
    unknownFormat:
      'This is not a GPX, KML, KMZ, IGC, CUP, WPT, XCTSK, OpenAir or MBTiles file, a bookmark set or a backup. A text file must be saved as UTF-8.',
    truncated: 'The end of the file is missing. Copy or download it again.',
    invalidXml: 'The file is damaged. Export it again from the program that made it.',
    malformedXml:
      'The file is damaged in line %{lineNumber}, so points could be missing. Copy or export it again.',
    onePoint: 'Its route or track has only 1 point, and at least 2 are needed.',
    onlyPolygons:
      'It has only areas (polygons). Draw a path for a route; airspace must be an OpenAir file.',
    onlyLinks: 'It only links to data on the internet. Save that data itself as KML and import it.',
    igcTooLarge: 'It is larger than %{limitMb} MB, the limit for an IGC file.',
    tooManyBookmarks: 'It has more than %{limit} waypoints, the limit for a bookmark set.',
    tooManyRoutePoints: 'It has more than %{limit} points, the limit for a route.',
    invalidPosition:
      'It has an invalid position: %{value}. Latitude must be within ±90 and longitude within ±180, written like 46.5.',
    invalidIgc: 'This IGC file has no date or no position fixes.',
    invalidCup: 'This CUP file has no waypoint with a position like 4630.750N, 00807.500E.',
    noPoints: 'It has no waypoints, and no route or track of at least 2 points.',
    invalidArchive:
      'The archive is incomplete, damaged or protected by a password. Ask for it again.',
    archiveWithoutDocument:
      'The archive has no route, flight, waypoint or airspace file. Unpack a map package before you import it.',
    textTooLarge: 'It is larger than %{limitMb} MB, the limit for a text file.',
    archiveTooLarge:
      'Unpacked, it is larger than %{limitMb} MB, the limit for an archive. Restore a larger backup under More, Backup.',
    tooManyEntries: 'It holds more than %{limit} files, the limit for an archive.',
    tooLargeToOpen:
      'Another app cannot hand over more than %{limitMb} MB. Use Import file in Ridgewing instead.',
  },
  export: {
    format: 'Format',
    mail: 'E-mail',
    save: 'Save to files',
    preparing: 'Preparing the file…',
    saved: 'Saved “%{fileName}” in the shared folder',
    failed: 'Could not export',
  },
  sharedDirectory: {
    title: 'Shared folder',
    fixed:
      '“Ridgewing” in the Files app and on a connected computer. Files put there are imported.',
    notChosen: 'Choose a folder for exchanging files with a computer.',
    chosen: '“%{name}”. Files put there are imported.',
    unavailable: '“%{name}” is no longer available. Choose a folder again.',
  },
};
