import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../hooks/useSettings';
import IconButton from '../IconButton';

/** The back button of a screen whose top is a map. */
export default function MapBackButton() {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="map"
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
