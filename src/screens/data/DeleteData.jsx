import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ExportCard from '../../components/ExportCard';
import FormField from '../../components/form/FormField';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { isConfirmationWord } from '../../rules/input/confirmationWord';

const DeleteData = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const word = t('data.delete.word');
  const form = useForm({ defaultValues: { confirmation: '' } });
  const submitForm = form.handleSubmit(({ confirmation }) =>
    isConfirmationWord(confirmation, word)
      ? actions.deleteLocalData()
      : form.setError(
          'confirmation',
          { message: t('data.delete.mismatch', { word }) },
          { shouldFocus: true },
        ),
  );
  return (
    <Screen
      title={t('data.delete.title')}
      footer={
        <Button
          label={t('data.delete.confirm')}
          variant="danger"
          loading={form.formState.isSubmitting}
          onPress={submitForm}
          testID="delete-confirm"
        />
      }
    >
      <AppText>{t('data.delete.body')}</AppText>
      <AppText color="muted">{t('data.delete.remains')}</AppText>
      <ExportCard title={t('data.delete.exportFirst')} />
      <FormField
        control={form.control}
        name="confirmation"
        label={t('data.delete.label', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="field-delete"
      />
    </Screen>
  );
};

export default DeleteData;
