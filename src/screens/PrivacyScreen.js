import AtSign from 'lucide-react-native/icons/at-sign';
import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SectionHeader } from '../components/SectionHeader';
import { InfoCard } from '../components/InfoCard';
import { LinkRow } from './Settings/LinkRow';
import { MailRow } from './Settings/MailRow';

const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';

const TOPIC_ICONS_BY_SECTION = {
  phone: { practice: Smartphone, location: MapPin, contacts: UsersRound },
  routes: { searches: Search, google: MapIcon, ipAddress: Globe },
  account: { email: AtSign, backup: Cloud, routeSync: LockKeyhole },
  choices: { export: Share, deletion: Trash },
};

export function PrivacyScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <ScreenHeader
        title={<AccentedText i18nKey="settings:privacy.title" />}
        subtitle={t('privacy.subtitle')}
      />
      {Object.entries(TOPIC_ICONS_BY_SECTION).map(([section, topicIcons]) => (
        <Fragment key={section}>
          <SectionHeader title={t(`privacy.sections.${section}`)} />
          {Object.entries(topicIcons).map(([topic, icon]) => (
            <InfoCard key={topic} icon={icon} label={t(`privacy.topics.${topic}.title`)}>
              <AppText>{t(`privacy.topics.${topic}.text`)}</AppText>
            </InfoCard>
          ))}
        </Fragment>
      ))}
      <ListGroup>
        <MailRow title={t('privacy.ask')} subject={t('privacy.askSubject')} />
        <LinkRow icon={MapIcon} title={t('privacy.googlePolicy')} url={GOOGLE_PRIVACY_URL} />
      </ListGroup>
    </Screen>
  );
}
