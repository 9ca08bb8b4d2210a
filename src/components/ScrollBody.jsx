import { ScrollView } from 'react-native';

/** The scrolling column of a screen. It is focusable so that a hardware keyboard can scroll it. */
const ScrollBody = ({ className = 'flex-1', ...scrollProps }) => (
  <ScrollView
    className={className}
    contentContainerClassName="grow gap-3 px-4 pb-4"
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...scrollProps}
  />
);

export default ScrollBody;
