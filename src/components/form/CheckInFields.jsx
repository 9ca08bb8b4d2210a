import { useTranslation } from 'react-i18next';
import FormField from './FormField';
import RatingField from './RatingField';

const RATING_NAMES = ['intensity', 'mood', 'confidence'];

/** The fields of `CHECK_IN_PARSERS`. */
const CheckInFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <>
      {RATING_NAMES.map(name => (
        <RatingField
          key={name}
          control={control}
          name={name}
          label={t(`sos.checkIn.${name}`)}
        />
      ))}
      <FormField
        control={control}
        name="note"
        label={t('sos.checkIn.note')}
        multiline
        testID="checkin-note"
      />
    </>
  );
};

export default CheckInFields;
