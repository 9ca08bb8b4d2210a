import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useQuery } from '../../context/useQuery';
import { getAccount } from '../../queries/account';
import { hasActiveSession } from '../../rules/account';
import AccountRow from './AccountRow';

const SignInRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useQuery(getAccount);
  if (hasActiveSession(account)) {
    return <AccountRow />;
  }
  return (
    <ListRow
      icon={faCloudArrowDown}
      label={t('account.signIn')}
      description={t('account.signInDescription')}
      onPress={() => navigation.navigate('Account')}
      testID="open-sign-in"
    />
  );
};

export default SignInRow;
