import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';

/** A screen that edits one answer. `dialog` and `submitForm` come from `useSaveAndClose`. */
const FormScreen = ({ title, intro, dialog, submitForm, children }) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      dialog={dialog}
      footer={
        <Button
          label={t('common.save')}
          onPress={submitForm}
          testID="settings-save"
        />
      }
    >
      <AppText color="muted">{intro}</AppText>
      {children}
    </Screen>
  );
};

export default FormScreen;
