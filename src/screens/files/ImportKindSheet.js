import ImportOptionSheet from './ImportOptionSheet';

const KIND_ICONS = {
  route: 'trail-sign-outline',
  flight: 'albums-outline',
  bookmarks: 'bookmark-outline',
};

export default function ImportKindSheet({ kinds, ...question }) {
  const options = kinds.map((kind) => ({
    value: kind,
    icon: KIND_ICONS[kind],
    title: { key: `files.choice.kinds.${kind}.title` },
    subtitle: { key: `files.choice.kinds.${kind}.subtitle` },
  }));
  return (
    <ImportOptionSheet {...question} title={{ key: 'files.choice.kindTitle' }} options={options} />
  );
}
