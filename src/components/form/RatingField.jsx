import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RANGES } from '../../../protocol/limits';
import AppText from '../AppText';
import Card from '../Card';
import FieldError from '../FieldError';
import Touchable from '../Touchable';

const MAX_OPTIONS_PER_ROW = 6;

/** @param name `intensity`, `mood` or `confidence`. */
const RatingField = ({ control, name, label }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { min, max } = RANGES[name];
  const ratings = Array.from(
    { length: max - min + 1 },
    (_, index) => min + index,
  );
  return (
    <Card className="gap-2">
      <View>
        <AppText weight="bold">{label}</AppText>
        <AppText variant="small" color="muted">
          {t(`sos.checkIn.${name}Scale`)}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={label}
        className="-mx-1 flex-row flex-wrap gap-y-2"
      >
        {ratings.map(rating => {
          const selected = rating === field.value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={selected}
              className={`px-1 ${ratings.length > MAX_OPTIONS_PER_ROW ? 'w-[16.6%]' : 'w-[20%]'}`}
              onPress={() => field.onChange(rating)}
              testID={`checkin-${name}-${rating}`}
            >
              <View
                className={`h-11 items-center justify-center rounded-full ${selected ? 'bg-primary' : 'bg-soft'}`}
              >
                <AppText
                  variant="gridValue"
                  weight={selected ? 'black' : 'medium'}
                  color={selected ? 'onPrimary' : 'text'}
                >
                  {rating}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </Card>
  );
};

export default RatingField;
