import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatAgeBand, getCountryName, useLocale } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  selectDemographics,
  selectEmail,
  selectQueueStatus,
  signOut,
  useAppSelector,
} from '../../store';
import { ThunkConfirmSheet } from '../shared/ThunkConfirmSheet';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { pendingCount, failedItems } = useAppSelector(selectQueueStatus);
  const unsentCount = pendingCount + failedItems.length;
  return (
    <ThunkConfirmSheet
      createAction={signOut}
      title={t('settings.account.signOutTitle')}
      message={
        unsentCount > 0
          ? t('settings.account.signOutUnsent', { count: unsentCount })
          : t('settings.account.signOutMessage')
      }
      confirmLabel={t('settings.account.signOut')}
      onClose={onClose}
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  const email = useAppSelector(selectEmail);
  const { ageBand, country } = useAppSelector(selectDemographics);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const demographics = [
    ageBand && formatAgeBand(ageBand),
    country && getCountryName(country, locale),
  ];
  return (
    <Section title={t('settings.account.title')}>
      <ListGroup>
        <ListRow
          icon="account-outline"
          label={t('settings.demographics')}
          description={demographics.filter(Boolean).join(' · ') || t('demographics.notStated')}
          onPress={() => navigation.navigate('Demographics')}
        />
        {email === null ? (
          <ListRow
            icon="email-outline"
            label={t('settings.account.link')}
            description={t('settings.account.linkDescription')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <ListRow
            icon="email-check-outline"
            label={t('settings.account.signedIn')}
            description={email}
          />
        )}
        {email !== null && (
          <ListRow
            icon="logout"
            label={t('settings.account.signOut')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        )}
      </ListGroup>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Section>
  );
}
