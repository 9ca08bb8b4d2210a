import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ReadyChecklist from '../../components/choices/ReadyChecklist';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';

const GetReady = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const profile = useQuery(getProfile);
  return (
    <Screen
      title={t('quitDay.ready.title')}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          testID="ready-done"
        />
      }
    >
      <AppText color="muted">{t('quitDay.ready.intro')}</AppText>
      <ReadyChecklist
        value={profile.checkedReadyItemIds}
        onChange={checkedReadyItemIds =>
          actions.updateProfile({ checkedReadyItemIds })
        }
      />
    </Screen>
  );
};

export default GetReady;
