import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/ServicesContext';
import { LinkRow } from './LinkRow';
import { MailRow } from './MailRow';

const ICONS_BY_SCREEN = { Disclaimer: Compass, Privacy: EyeOff, Credits: MapIcon };

export function AboutRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { appVersion, storeUrl } = useServices().config;

  return (
    <>
      <ListGroup>
        <LinkRow
          icon={Star}
          title={t('about.rate')}
          url={storeUrl}
          failureMessage={t('about.storeFailed')}
        />
        <MailRow title={t('about.feedback')} subject={t('about.feedbackSubject', { appVersion })} />
        {Object.entries(ICONS_BY_SCREEN).map(([screenName, icon]) => (
          <ListRow
            key={screenName}
            icon={icon}
            title={t(`about.screens.${screenName}`)}
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('about.version', { appVersion })}
      </AppText>
    </>
  );
}
