const LISTED_KINDS = ['flights', 'routes', 'bookmarks', 'airspaces'];

function listCounts(counts, kinds, t) {
  return kinds
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`backup.counts.${kind}`, { count: counts[kind] }));
}

export function buildRestoreQuestion({ createdAt, counts }, settings) {
  const t = settings.getTranslator();
  const values = {
    date: settings.getFormatter().formatDateTime(createdAt),
    list: [...listCounts(counts, LISTED_KINDS, t), t('backup.counts.settings')].join(', '),
  };
  const describeOption = (value, icon) => ({
    value,
    icon,
    title: { key: `backup.restore.options.${value}.title` },
    subtitle: { key: `backup.restore.options.${value}.subtitle` },
  });
  return {
    type: 'options',
    title: { key: 'backup.restore.question' },
    message: { key: 'backup.restore.contents', values },
    options: [describeOption('all', 'refresh-outline'), describeOption('data', 'albums-outline')],
  };
}

/** Returns the import report. The pilot is told of every restored choice that silences a warning. */
export function buildRestoreReport(
  { counts, damagedKinds, photoCount, changesByKey = {} },
  settings,
) {
  const t = settings.getTranslator();
  const hasSettings = Object.keys(changesByKey).length > 0;
  const additions = [
    ...listCounts(counts, [...LISTED_KINDS, 'maps'], t),
    ...listCounts({ photos: photoCount }, ['photos'], t),
    ...(counts.flights === 0 ? listCounts(counts, ['points'], t) : []),
    ...(hasSettings ? [t('backup.counts.settings')] : []),
  ];
  const { choices = [], mutedCategories } = changesByKey.airspace ?? {};
  const mutesWarnings = mutedCategories || choices.some(({ endsAt }) => endsAt === null);
  return {
    titleKey: 'backup.restore.finished',
    summary:
      additions.length > 0
        ? { key: 'backup.restore.added', values: { list: additions.join(', ') } }
        : { key: 'backup.restore.nothingNew' },
    details: [
      ...[...damagedKinds].map((kind) => ({ key: `backup.losses.${kind}` })),
      counts.airspaces > 0 && { key: 'backup.restore.checkAirspace' },
      mutesWarnings && { key: 'backup.restore.mutedAirspace' },
    ].filter(Boolean),
    destination: { name: 'Tabs', params: { screen: 'Flights' } },
  };
}
