import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';

/** Explains a state. `children` are the buttons for the next step. */
export default function NoticeCard({ icon, tone, title, message, children }) {
  return (
    <Card>
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile name={icon} tone={tone} />
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
        </View>
        <AppText tone="mutedForeground">{message}</AppText>
        {children}
      </View>
    </Card>
  );
}
