import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AGE_BANDS, type AgeBand, type Demographics } from '../../domain/demographics';
import { formatAgeBand, getCountryName, useLocale } from '../../i18n';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Overline } from '../Overline';
import { Section } from '../Section';
import { Text } from '../Text';
import { CountrySheet } from './CountrySheet';

interface DemographicsFormProps {
  value: Demographics;
  onChange: (value: Demographics) => void;
}

export function DemographicsForm({ value, onChange }: DemographicsFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  return (
    <>
      <Text color="textSecondary">{t('demographics.description')}</Text>
      <Section title={t('demographics.age')}>
        <ChipGroup<AgeBand | 'none'>
          label={t('demographics.age')}
          overflow="wrap"
          options={[
            ...AGE_BANDS.map((ageBand) => ({ value: ageBand, label: formatAgeBand(ageBand) })),
            { value: 'none', label: t('demographics.notStated') },
          ]}
          value={value.ageBand ?? 'none'}
          onChange={(ageBand) =>
            onChange({ ...value, ageBand: ageBand === 'none' ? null : ageBand })
          }
        />
      </Section>
      <Section title={t('demographics.country')}>
        <ListGroup>
          <ListRow
            icon="earth"
            label={
              value.country === null
                ? t('demographics.chooseCountry')
                : getCountryName(value.country, locale)
            }
            onPress={() => setIsCountrySheetOpen(true)}
          />
        </ListGroup>
      </Section>
      <Card style={styles.reason}>
        <Overline icon="incognito" label={t('demographics.whyTitle')} />
        <Text variant="label" color="textSecondary">
          {t('demographics.why')}
        </Text>
      </Card>
      {isCountrySheetOpen && (
        <CountrySheet
          selectedValue={value.country}
          onSelect={(country) => {
            onChange({ ...value, country });
            setIsCountrySheetOpen(false);
          }}
          onClose={() => setIsCountrySheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { marginTop: 'auto' } });
