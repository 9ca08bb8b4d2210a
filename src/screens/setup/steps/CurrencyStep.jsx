import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';
import CurrencyField from '../../../components/form/CurrencyField';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import TextField from '../../../components/TextField';
import { searchCountries } from '../../../rules/countrySearch';
import { findCountryCurrency } from '../../../rules/currencies';

function useCountries() {
  const [countries, setCountries] = useState([]);
  useEffect(() => {
    // The emoji list is bundled. The other flag type is fetched from an outside host.
    getAllCountries(FlagType.EMOJI).then(allCountries =>
      setCountries(
        allCountries.filter(({ cca2 }) => findCountryCurrency(cca2)),
      ),
    );
  }, []);
  return countries;
}

const CurrencyStep = ({ form, answers }) => {
  const { t } = useTranslation();
  const countries = useCountries();
  // null while the field shows the selected country.
  const [searchText, setSearchText] = useState(null);
  const selectedName =
    countries.find(({ cca2 }) => cca2 === answers.countryCode)?.name ?? '';
  const matches = searchCountries(countries, searchText ?? '');

  const selectCountry = countryCode => {
    form.setValue('countryCode', countryCode);
    form.setValue('currency', findCountryCurrency(countryCode), {
      shouldValidate: true,
    });
    setSearchText(null);
    Keyboard.dismiss();
  };

  return (
    <>
      <TextField
        label={t('setup.currency.country')}
        hint={t(
          searchText && matches.length === 0
            ? 'setup.currency.noMatch'
            : 'setup.currency.searchHint',
        )}
        value={searchText ?? selectedName}
        onChangeText={setSearchText}
        autoCorrect={false}
        selectTextOnFocus
        testID="field-country"
      />
      {matches.length > 0 && (
        <RowGroup>
          {matches.map(({ cca2, name }) => (
            <ListRow
              key={cca2}
              label={name}
              value={findCountryCurrency(cca2)}
              onPress={() => selectCountry(cca2)}
              testID={`country-${cca2}`}
            />
          ))}
        </RowGroup>
      )}
      <CurrencyField
        control={form.control}
        hint={t('setup.currency.codeHint')}
      />
    </>
  );
};

export default CurrencyStep;
