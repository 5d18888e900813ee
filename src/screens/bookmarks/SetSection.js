import { useState } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import SectionLabel from '../../components/SectionLabel';
import SelectionMark from '../../components/SelectionMark';
import { useBookmarkSets } from '../../hooks/useBookmarks';
import { useTranslator } from '../../hooks/useSettings';

/** Chooses the set of a bookmark. It is not shown while there is only one. */
export default function SetSection({ setId, onChange }) {
  const t = useTranslator();
  const { data: sets = [] } = useBookmarkSets();
  const [isChoosing, setIsChoosing] = useState(false);
  if (sets.length < 2) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('bookmarks.form.set')}</SectionLabel>
      <Card>
        <ListRow
          icon="bookmarks-outline"
          title={sets.find((set) => set.id === setId)?.name}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <ActionSheet
          title={t('bookmarks.form.chooseSet')}
          actions={sets.map((set) => ({
            icon: 'bookmarks-outline',
            title: set.name,
            role: 'radio',
            'aria-checked': set.id === setId,
            trailing: <SelectionMark isSelected={set.id === setId} />,
            onPress: () => onChange(set.id),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
