import { useState } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SourcePickerSheet from './SourcePickerSheet';

/** A row that opens the source picker. getPosition returns the center of the current view. */
export default function SourceCard({ title, subtitle, getPosition, ...pickerProps }) {
  const [position, setPosition] = useState(null);
  return (
    <>
      <Card>
        <ListRow
          icon="layers-outline"
          title={title}
          subtitle={subtitle}
          onPress={() => setPosition(getPosition())}
        />
      </Card>
      {position && (
        <SourcePickerSheet {...pickerProps} position={position} onClose={() => setPosition(null)} />
      )}
    </>
  );
}
