import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stepInteger } from '../../rules/input/parseInteger';
import IconButton from '../IconButton';
import FormField from './FormField';

/** A `FormField` for a whole number in `range`, with minus and plus buttons. */
const IntegerField = ({ control, name, label, range, ...fieldProps }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const changeBy = step =>
    field.onChange(String(stepInteger(field.value, step, range)));
  const buttons = (
    <View className="flex-row gap-1.5 pr-1.5">
      <IconButton
        icon={faMinus}
        label={t('common.decrease', { label })}
        className="bg-soft"
        onPress={() => changeBy(-1)}
      />
      <IconButton
        icon={faPlus}
        label={t('common.increase', { label })}
        className="bg-soft"
        onPress={() => changeBy(1)}
      />
    </View>
  );
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      accessory={buttons}
      {...fieldProps}
    />
  );
};

export default IntegerField;
