import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '../../../protocol/loginCode';
import Button from '../../components/Button';
import FormField from '../../components/form/FormField';
import { useParsedForm } from '../../components/form/useParsedForm';
import Screen from '../../components/Screen';
import { useChangeAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { parseCodeField } from '../../rules/input/accountParsers';
import Introduction from './components/Introduction';
import { formatAccountError } from './formatAccountError';

const CodeForm = ({ navigation, route }) => {
  const { address } = route.params;
  const { t } = useTranslation();
  const { actions } = useServices();
  const [resendStatus, setResendStatus] = useState('idle');
  const form = useParsedForm({
    defaultValues: { code: '' },
    parsers: { code: parseCodeField },
    formatError: formatAccountError,
  });
  const { isSubmitting } = form.formState;
  const hint = t(
    resendStatus === 'sent' ? 'account.code.resent' : 'account.code.hint',
    { minutes: CODE_LIFETIME_MINUTES },
  );
  useChangeAnnouncement(hint);

  const showError = error =>
    form.setError('code', { message: formatAccountError(error) });

  const submitForm = form.handleSubmit(async ({ code }) => {
    const { ok, value } = await actions.signIn({ address, code });
    if (value?.error) {
      showError(value.error);
    } else if (ok && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const resendCode = async () => {
    setResendStatus('sending');
    const { error } = (await actions.requestLoginCode(address)).value;
    setResendStatus(error ? 'idle' : 'sent');
    if (error) {
      showError(error);
    } else {
      form.reset();
    }
  };

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.signIn')}
          loading={isSubmitting}
          onPress={submitForm}
          testID="code-submit"
        />
      }
    >
      <Introduction
        title={t('account.code.title')}
        body={t('account.code.body', { address })}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('account.code.label', { length: CODE_LENGTH })}
        hint={hint}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={isSubmitting ? undefined : submitForm}
        testID="field-code"
      />
      <Button
        label={t('account.code.resend')}
        variant="link"
        size="small"
        loading={resendStatus === 'sending'}
        onPress={resendCode}
        testID="code-resend"
      />
    </Screen>
  );
};

export default CodeForm;
