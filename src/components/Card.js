import { Children, Fragment } from 'react';
import { View } from 'react-native';

/** A rounded surface. Several children are rows, with a divider between each two. */
export default function Card({ children }) {
  return (
    <View className="overflow-hidden rounded-card border border-divider bg-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-3.5 h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
