import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { useRegion } from '../../hooks/locale';
import { useSaveSettings, useSettings } from '../../hooks/settings';
import {
  type Currency,
  getCurrency,
  listCurrencies,
  searchCurrencies,
} from '../../lib/settings/currencies';
import type { MoreScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { CurrencyRow } from './CurrencyRow';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD'];

function getCurrencyKey({ code }: Currency): string {
  return code;
}

function createSections(currencies: Currency[], suggestedCodes: string[]): ListSection<Currency>[] {
  return [
    { key: 'suggested', header: 'Suggested', items: [...new Set(suggestedCodes)].map(getCurrency) },
    {
      key: 'other',
      header: 'Other currencies',
      items: currencies.filter(({ code }) => !suggestedCodes.includes(code)),
    },
  ];
}

export function CurrencyScreen({ navigation }: MoreScreenProps<'Currency'>): ReactNode {
  const selectedCode = useSettings().currency;
  const regionalCode = useRegion().currencyCode ?? selectedCode;
  const saveSettings = useSaveSettings();
  const currencies = useMemo(() => listCurrencies(), []);
  const [query, setQuery] = useState('');
  const matches = searchCurrencies(currencies, query);
  const sections = query.trim()
    ? [{ key: 'matches', items: matches }]
    : createSections(currencies, [selectedCode, regionalCode, ...COMMON_CURRENCY_CODES]);

  function selectCurrency({ code }: Currency): void {
    saveSettings({ currency: code });
    navigation.popTo('Settings');
  }

  return (
    <Screen>
      <View style={styles.search}>
        <SearchField
          label="Search currencies"
          placeholder="Name or code"
          value={query}
          onChange={setQuery}
        />
      </View>
      {matches.length > 0 ? (
        <GroupedList
          // A new query starts at the top of the list.
          key={query}
          sections={sections}
          getItemKey={getCurrencyKey}
          renderItem={(currency) => (
            <CurrencyRow
              currency={currency}
              isSelected={currency.code === selectedCode}
              onPress={() => selectCurrency(currency)}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="search"
          title="No currency found"
          message="Try its English name or its three-letter code, such as SEK."
          action={{ label: 'Show all currencies', onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: sizes.rowGap },
});
