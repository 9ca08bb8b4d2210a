import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmationEffect from '../../../components/ConfirmationEffect';
import SplitRow from '../../../components/SplitRow';
import { useTapLock } from '../../../components/useTapLock';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getDayOverview } from '../../../queries/days';

const PromptText = ({ promptId, dayName, count }) => {
  const { t } = useTranslation();
  return (
    <View className="shrink">
      <AppText weight="bold">
        {t(`days.prompt.${promptId}.title`, {
          day: t(`common.${dayName}`),
          count,
        })}
      </AppText>
      <AppText variant="small" color="muted">
        {t(`days.prompt.${promptId}.body`)}
      </AppText>
    </View>
  );
};

const ConfirmedDay = ({ day, dayName, stickCount }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const isLocked = useTapLock();
  const days = useMemo(() => [day], [day]);
  return (
    <>
      <SplitRow>
        <PromptText promptId="confirmed" dayName={dayName} count={stickCount} />
        <Button
          label={t('days.unconfirm')}
          variant="link"
          size="small"
          className="-mr-3"
          locked={isLocked}
          onPress={() => actions.unconfirmDay(day)}
          testID={`unconfirm-${dayName}`}
        />
      </SplitRow>
      <ConfirmationEffect days={days} />
    </>
  );
};

const LoggedDay = ({ day, dayName, stickCount, onOpen }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  return (
    <SplitRow>
      <PromptText promptId="logged" dayName={dayName} count={stickCount} />
      <View className="flex-row">
        <Button
          label={t('common.edit')}
          variant="link"
          size="small"
          onPress={onOpen}
          testID={`edit-${dayName}`}
        />
        <Button
          label={t('days.confirm')}
          variant="secondary"
          size="small"
          onPress={() => actions.confirmDay(day)}
          testID={`confirm-${dayName}`}
        />
      </View>
    </SplitRow>
  );
};

const EmptyDay = ({ day, dayName, onOpen }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  return (
    <>
      <PromptText promptId="empty" dayName={dayName} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('days.stickFree')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => actions.confirmDay(day, 0)}
          testID={`stick-free-${dayName}`}
        />
        <Button
          label={t('days.about')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={onOpen}
          testID={`confirm-${dayName}`}
        />
        {dayName === 'yesterday' && (
          <Button
            label={t('days.skip')}
            variant="link"
            size="small"
            onPress={() => actions.skipDay(day)}
            testID="skip-yesterday"
          />
        )}
      </View>
    </>
  );
};

function getContentComponent({ status, stickCount }) {
  if (status === 'confirmed') {
    return ConfirmedDay;
  }
  return stickCount > 0 ? LoggedDay : EmptyDay;
}

/** @param dayName `today` or `yesterday`. */
const ConfirmDayCard = ({ day, dayName }) => {
  const navigation = useNavigation();
  const overview = useQuery(getDayOverview, day);
  if (overview.status === 'skipped') {
    return null;
  }
  const Content = getContentComponent(overview);
  return (
    <Card className="gap-2" testID={`prompt-${dayName}`}>
      <Content
        day={day}
        dayName={dayName}
        stickCount={overview.stickCount}
        onOpen={() => navigation.navigate('Day', { day })}
      />
    </Card>
  );
};

export default memo(ConfirmDayCard);
