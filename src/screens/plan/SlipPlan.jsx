import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SlipMoveOptions from '../../components/choices/SlipMoveOptions';
import Overline from '../../components/Overline';
import ReasonCard from '../../components/ReasonCard';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';

const SlipPlan = ({ navigation }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const profile = useQuery(getProfile);
  return (
    <Screen
      title={t('quitDay.slip.title')}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.goBack()}
          testID="slip-done"
        />
      }
      testID="slip-plan"
    >
      <AppText color="muted">{t('quitDay.slip.intro')}</AppText>
      <Card tone="tint" className="gap-1">
        <Overline>{t('quitDay.slip.firstMove')}</Overline>
        <AppText variant="title" testID="slip-move">
          {t(`quitDay.slip.moves.${profile.slipMoveId}.name`)}
        </AppText>
        <AppText color="muted">
          {t(`quitDay.slip.moves.${profile.slipMoveId}.description`)}
        </AppText>
        <Button
          label={t('nextStep.craving.button')}
          variant="secondary"
          size="small"
          className="mt-2"
          onPress={() => navigation.replace('Sos')}
          testID="slip-sos"
        />
      </Card>
      <ReasonCard />
      <AppText variant="heading" role="heading" className="pt-3">
        {t('quitDay.slip.change')}
      </AppText>
      <SlipMoveOptions
        value={profile.slipMoveId}
        onChange={slipMoveId => actions.updateProfile({ slipMoveId })}
      />
    </Screen>
  );
};

export default SlipPlan;
