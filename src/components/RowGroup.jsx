import { Children } from 'react';
import { View } from 'react-native';

/** A card of rows with dividers between them. */
const RowGroup = ({ children, testID }) => (
  <View className="rounded-card bg-card px-4" testID={testID}>
    {Children.toArray(children).map((row, index) => (
      <View
        key={row.key}
        className={`border-line ${index === 0 ? 'border-t-0' : 'border-t'}`}
      >
        {row}
      </View>
    ))}
  </View>
);

export default RowGroup;
