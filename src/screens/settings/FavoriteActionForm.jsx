import { useTranslation } from 'react-i18next';
import ActionChips from '../../components/choices/ActionChips';
import FormScreen from './components/FormScreen';
import { useProfileForm } from './useProfileForm';

const FavoriteActionForm = () => {
  const { t } = useTranslation();
  const { form, ...screenProps } = useProfileForm(({ favoriteActionId }) => ({
    favoriteActionId,
  }));
  return (
    <FormScreen
      title={t('settings.favoriteAction')}
      intro={t('setup.favoriteAction.subtitle')}
      {...screenProps}
    >
      <ActionChips
        value={form.watch('favoriteActionId')}
        onChange={id =>
          form.setValue('favoriteActionId', id, { shouldDirty: true })
        }
      />
    </FormScreen>
  );
};

export default FavoriteActionForm;
