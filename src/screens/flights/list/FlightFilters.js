import { useState } from 'react';
import { FlatList, View } from 'react-native';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SearchField from '../../../components/SearchField';
import SelectionMark from '../../../components/SelectionMark';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useFilterValues } from '../../../hooks/useLogbook';
import { useTranslator } from '../../../hooks/useSettings';

const FILTER_NAMES = ['year', 'site', 'wing'];
const SHEET_LIST_STYLE = { paddingHorizontal: 6, paddingBottom: 16 };

function FilterSheet({ name, values, selectedValue, onSelect, onClose }) {
  const t = useTranslator();
  const renderValue = ({ item: value }) => (
    <ListRow
      role="radio"
      aria-checked={value === selectedValue}
      title={value === null ? t(`logbook.filter.all.${name}`) : String(value)}
      trailing={<SelectionMark isSelected={value === selectedValue} />}
      onPress={() => onSelect(value)}
    />
  );
  return (
    <BottomSheet title={t(`logbook.fields.${name}`)} isScrollable={false} onClose={onClose}>
      <FlatList
        data={[null, ...values]}
        keyExtractor={(value) => JSON.stringify(value)}
        contentContainerStyle={SHEET_LIST_STYLE}
        renderItem={renderValue}
      />
    </BottomSheet>
  );
}

/** The search field, and a chip for each of year, site and wing that the logbook has values of. */
export default function FlightFilters({ filter, onChange }) {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const values = useFilterValues().data;
  const [openName, setOpenName] = useState(null);
  const names = FILTER_NAMES.filter((name) => filter[name] !== null || values?.[name].length > 0);

  function selectValue(value) {
    onChange({ ...filter, [openName]: value });
    setOpenName(null);
  }

  return (
    <View className={`gap-2 ${isLandscape ? 'flex-row items-center' : 'flex-col'}`}>
      <View className={isLandscape ? 'min-w-[220px] flex-1' : ''}>
        <SearchField
          label={t('logbook.filter.search')}
          clearLabel={t('logbook.filter.clearSearch')}
          value={filter.text}
          onChangeText={(text) => onChange({ ...filter, text })}
        />
      </View>
      <View className="min-h-[44px] shrink flex-row gap-2">
        {names.map((name) => (
          <Chip
            key={name}
            label={String(filter[name] ?? t(`logbook.fields.${name}`))}
            trailingIcon="chevron-down"
            isSelected={filter[name] !== null}
            onPress={() => setOpenName(name)}
          />
        ))}
      </View>
      {openName !== null && (
        <FilterSheet
          name={openName}
          values={values?.[openName] ?? []}
          selectedValue={filter[openName]}
          onSelect={selectValue}
          onClose={() => setOpenName(null)}
        />
      )}
    </View>
  );
}
