import { View } from 'react-native';

/** Puts its children at both ends of a row, and wraps them when large text leaves no room. */
const SplitRow = ({ className = '', ...viewProps }) => (
  <View
    className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 ${className}`}
    {...viewProps}
  />
);

export default SplitRow;
