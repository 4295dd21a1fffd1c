import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { ActionTiles, Button, IconButton, ListGroup, Screen, Section, TabHeader } from '../../../shared/ui';
import { JobSwitcher } from '../../customerJob';
import { EventRow, UpdatesButton } from '../../updates';
import { JobOverview } from '../components/JobOverview';
import { NoJobOverview } from '../components/NoJobOverview';
import { useHomeScreen } from '../hooks/useHomeScreen';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { firstName, companyName, job, recentUpdates, unreadCount, contactActions } = useHomeScreen();
  const headerActions = (
    <View className="flex-row gap-2">
      <UpdatesButton />
      <IconButton
        icon={UserRound}
        variant="muted"
        label={t('account')}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
  );
  return (
    <Screen
      isRefreshable
      header={
        <TabHeader title={t('greeting', { name: firstName })} subtitle={companyName} action={headerActions} />
      }
    >
      <JobSwitcher />
      {job ? <JobOverview job={job} /> : <NoJobOverview />}
      {recentUpdates.length > 0 && (
        <Section
          title={t('updates.title', { count: unreadCount })}
          action={
            <Button
              label={t('updates.seeAll')}
              variant="link"
              onPress={() => navigation.navigate('Updates')}
            />
          }
        >
          <ListGroup>
            {recentUpdates.map(event => (
              <EventRow key={event.id} event={event} />
            ))}
          </ListGroup>
        </Section>
      )}
      {contactActions.length > 0 && (
        <Section title={t('builder')}>
          <ActionTiles actions={contactActions} />
        </Section>
      )}
    </Screen>
  );
}
