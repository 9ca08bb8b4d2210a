import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import { useParsedForm } from '../../../components/form/useParsedForm';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { useSyncStatus } from '../../../context/useSyncStatus';
import { getAppPhase } from '../../../queries/appPhase';
import { parseAddressField } from '../../../rules/input/accountParsers';
import { formatAccountError } from '../formatAccountError';
import Introduction from './Introduction';
import SyncScope from './SyncScope';

const AddressForm = () => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const navigation = useNavigation();
  const { account, status } = useSyncStatus();
  const phase = useQuery(getAppPhase);
  const form = useParsedForm({
    defaultValues: { address: account?.address ?? '' },
    parsers: { address: parseAddressField },
    formatError: formatAccountError,
  });
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ address }) => {
    const { error } = (await actions.requestLoginCode(address)).value;
    if (error?.code === 'otherAccount') {
      navigation.navigate('OtherAccount', {
        address,
        ownerAddress: account.address,
      });
    } else if (error) {
      form.setError('address', { message: formatAccountError(error) });
    } else if (navigation.isFocused()) {
      navigation.navigate('CodeForm', { address });
    }
  });

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.address.submit')}
          loading={isSubmitting}
          onPress={submitForm}
          testID="address-submit"
        />
      }
    >
      {status === 'expired' ? (
        <Banner message={t('account.expired')} testID="session-expired" />
      ) : (
        <Introduction
          title={t('account.address.title', { context: phase })}
          body={t('account.address.body', { context: phase })}
        />
      )}
      <FormField
        control={form.control}
        name="address"
        label={t('account.address.label')}
        hint={t('account.address.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
        testID="field-address"
      />
      {account?.hasExchangedRecords && (
        <AppText color="muted" testID="recreate-note">
          {t('account.address.recreateNote')}
        </AppText>
      )}
      <Button
        label={t('account.address.haveCode')}
        variant="link"
        size="small"
        onPress={form.handleSubmit(({ address }) =>
          navigation.navigate('CodeForm', { address }),
        )}
        testID="have-code"
      />
      <SyncScope />
    </Screen>
  );
};

export default AddressForm;
