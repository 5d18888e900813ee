import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Header from '../Header';
import QueryContent from '../QueryContent';
import { useTranslator } from '../../hooks/useSettings';

const FILL_STYLE = { flex: 1 };

/** Shows `children(data)` on a map screen, or else the loading, failed or deleted state of `query`. */
export default function MapScreenLoader({ query, title, missingTitle, children }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // After Delete, the screen keeps its data while it slides away.
  const [data, setData] = useState(query.data);
  if (query.data !== data && (query.data || isFocused)) {
    setData(query.data);
  }

  if (data) {
    return children(data);
  }
  return (
    <SafeAreaView style={FILL_STYLE}>
      <StatusBar style="light" />
      <Header title={title} hasBackButton />
      <QueryContent query={query}>
        {() => (
          <EmptyState title={missingTitle}>
            <Button label={t('common.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryContent>
    </SafeAreaView>
  );
}
