import { useIsFocused } from '@react-navigation/native';
import TapShield from './TapShield';

/** A `TapShield` each time the screen gains focus, for controls behind the main button of a closing screen. */
const FocusTapShield = () => useIsFocused() && <TapShield />;

export default FocusTapShield;
