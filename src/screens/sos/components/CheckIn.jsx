import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CheckInFields from '../../../components/form/CheckInFields';
import { useParsedForm } from '../../../components/form/useParsedForm';
import { useSaveAndClose } from '../../../components/form/useSaveAndClose';
import Screen from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../context/ServicesContext';
import { CHECK_IN_PARSERS } from '../../../rules/input/fieldParsers';
import SosHeader from './SosHeader';

const DEFAULT_VALUES = {
  intensity: null,
  mood: null,
  confidence: null,
  note: '',
};

const CheckIn = ({ session, onClose }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const form = useParsedForm({
    defaultValues: DEFAULT_VALUES,
    parsers: CHECK_IN_PARSERS,
  });
  const { dialog, submitForm } = useSaveAndClose(form, values =>
    actions.saveCheckIn(session, values),
  );
  useAnnouncement(t('sos.checkIn.title'));

  // On unmount, because the user can still cancel leaving.
  useEffect(
    () => () => {
      actions.closeCheckIn();
    },
    [actions],
  );

  const header = (
    <SosHeader
      title={t('sos.checkIn.title')}
      exitLabel={t('sos.checkIn.skip')}
      onExit={onClose}
      exitTestID="checkin-skip"
    />
  );

  return (
    <Screen
      header={header}
      dialog={dialog}
      footer={
        <Button
          label={t('sos.checkIn.save')}
          onPress={submitForm}
          testID="checkin-save"
        />
      }
    >
      <AppText color="muted">{t('sos.checkIn.intro')}</AppText>
      <CheckInFields control={form.control} />
    </Screen>
  );
};

export default CheckIn;
