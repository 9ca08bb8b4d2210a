import Icon from './Icon';
import Touchable from './Touchable';

/** A round 44-point button. `label` is its accessible name. */
const IconButton = ({
  icon,
  label,
  disabled = false,
  className = 'bg-card',
  ...touchableProps
}) => (
  <Touchable
    className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    aria-label={label}
    disabled={disabled}
    {...touchableProps}
  >
    <Icon icon={icon} color={disabled ? 'line' : 'text'} />
  </Touchable>
);

export default IconButton;
