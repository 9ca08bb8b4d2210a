import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { TEXT_VARIANTS } from '../constants/tokens';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import FieldError from './FieldError';

function getBorderClassName({ error, isFocused }) {
  if (error) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary' : 'border-line';
}

/** A labelled text input with an optional `unit`, `hint` and inline `error`. */
const TextField = ({
  label,
  unit,
  accessory,
  hint,
  error,
  multiline = false,
  onBlur,
  ...inputProps
}) => {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View className="gap-1.5">
      <AppText weight="medium">{label}</AppText>
      <View
        className={`flex-row items-center rounded-field border-[1.5px] bg-card ${getBorderClassName({ error, isFocused })}`}
      >
        <TextInput
          className={`min-w-0 flex-1 px-4 py-3 text-text ${multiline ? 'min-h-28 font-regular text-body' : 'min-h-[54px] font-bold text-input'}`}
          aria-label={label}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={TEXT_VARIANTS.input.maxScale}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          // On Android this color would be an opaque highlight.
          selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
          keyboardAppearance={scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {unit ? (
          <AppText color="muted" className="pr-4">
            {unit}
          </AppText>
        ) : null}
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export default TextField;
