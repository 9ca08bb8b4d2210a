import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** @param role `checkbox` (default), `radio` or `button`. */
const Chip = ({
  label,
  selected = false,
  icon = selected ? faCheck : null,
  role = 'checkbox',
  ...touchableProps
}) => (
  <Touchable
    role={role}
    aria-checked={role === 'button' ? undefined : selected}
    className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-sheet border px-4 py-1 ${selected ? 'border-primary bg-tint' : 'border-line bg-card'}`}
    {...touchableProps}
  >
    {icon && <Icon icon={icon} size={13} color="primary" />}
    <AppText
      weight="medium"
      color={selected ? 'primary' : 'text'}
      className="shrink"
    >
      {label}
    </AppText>
  </Touchable>
);

export default Chip;
