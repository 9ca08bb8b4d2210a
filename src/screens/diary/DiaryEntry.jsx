import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CheckInFields from '../../components/form/CheckInFields';
import { useParsedForm } from '../../components/form/useParsedForm';
import { useRemoveDialog } from '../../components/form/useRemoveDialog';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../context/useClock';
import { useHasPlus } from '../../context/usePlus';
import { DIARY_KINDS } from '../../rules/diary';
import { createEntryFields, createEntryParsers } from '../../rules/diaryForm';
import EntryDayField from './components/EntryDayField';
import EntryTimeField from './components/EntryTimeField';
import LogFields from './components/LogFields';

/** Edits `route.params.entry`, or adds an entry. */
const DiaryEntry = ({ route }) => {
  const { t } = useTranslation();
  const { actions, locale } = useServices();
  const entry = route.params?.entry ?? null;
  const now = useNow();
  const hasPlus = useHasPlus();
  // Kept from the first render: the default time must not follow the clock.
  const [defaultValues] = useState(() =>
    createEntryFields({ entry, now, uses24HourClock: locale.uses24HourClock }),
  );
  const form = useParsedForm({
    defaultValues,
    parsers: createEntryParsers({ entry, now, hasPlus }),
  });
  const { field: kindField } = useController({
    control: form.control,
    name: 'kind',
  });
  const kind = kindField.value;
  const { dialog, submitForm, closeIfSaved } = useSaveAndClose(form, values =>
    entry
      ? actions.updateDiaryEntry(entry, values)
      : actions.addDiaryEntry(values),
  );

  const { removeDialog, askToRemove } = useRemoveDialog(
    {
      title: t('diary.remove.title'),
      body: t('diary.remove.body', { context: kind }),
      confirmLabel: t('diary.remove.button'),
    },
    () => closeIfSaved(actions.removeDiaryEntry(entry)),
  );

  const removeButton = entry && (
    <IconButton
      icon={faTrashCan}
      label={t('diary.remove.button')}
      onPress={askToRemove}
      testID="entry-remove"
    />
  );

  return (
    <Screen
      title={entry ? t(`diary.form.title.${kind}`) : t('diary.add')}
      action={removeButton}
      dialog={removeDialog || dialog}
      footer={
        <Button
          label={t('common.save')}
          locked={form.formState.isSubmitting}
          onPress={submitForm}
          testID="entry-save"
        />
      }
    >
      {!entry && (
        <SegmentedControl
          label={t('diary.form.kind')}
          options={DIARY_KINDS.map(value => ({
            value,
            label: t(`diary.kinds.${value}`),
          }))}
          value={kind}
          onChange={kindField.onChange}
          testID="entry-kind"
        />
      )}
      <EntryDayField control={form.control} today={now.day} hasPlus={hasPlus} />
      <EntryTimeField control={form.control} isUntimed={entry?.at === null} />
      {kind === 'checkIn' ? (
        <CheckInFields control={form.control} />
      ) : (
        <LogFields
          control={form.control}
          hasIntensity={kind === 'cravingLog'}
        />
      )}
    </Screen>
  );
};

export default DiaryEntry;
