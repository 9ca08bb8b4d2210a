import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-line bg-card', color: 'text' },
  neutral: { className: 'border-text bg-text', color: 'page' },
  link: { className: 'border-transparent bg-transparent', color: 'primary' },
  danger: { className: 'border-danger bg-card', color: 'danger' },
  disabled: { className: 'border-soft bg-soft', color: 'muted' },
};
const SIZE_CLASSES = { large: 'min-h-[54px]', small: 'min-h-11' };

/**
 * A pill button.
 * @param variant `primary` (default), `secondary`, `neutral`, `link` or `danger`.
 * @param size `large` (54 points, default) or `small` (44 points).
 * @param locked Ignores presses without changing the look.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  disabled = false,
  loading = false,
  locked = false,
  className = '',
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { className: variantClassName, color } =
    VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-sheet border px-4 py-1.5 ${SIZE_CLASSES[size]} ${variantClassName} ${className}`}
      disabled={disabled || loading || locked}
      aria-busy={loading}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="button" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
