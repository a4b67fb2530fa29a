import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AccentedText } from '../components/AccentedText';
import { GroupLabel } from '../components/GroupLabel';
import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { LinkRow } from './Settings/LinkRow';

const SOURCES_BY_GROUP = {
  maps: [
    { key: 'openStreetMap', icon: Route, url: 'https://www.openstreetmap.org/copyright' },
    { key: 'google', icon: MapIcon, url: 'https://maps.google.com/help/terms_maps/' },
  ],
  design: [
    { key: 'inter', icon: Type, url: 'https://rsms.me/inter/' },
    { key: 'lucide', icon: Shapes, url: 'https://lucide.dev/license' },
  ],
};

export function CreditsScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <ScreenHeader
        title={<AccentedText i18nKey="settings:credits.title" />}
        subtitle={t('credits.subtitle')}
      />
      {Object.entries(SOURCES_BY_GROUP).map(([group, sources]) => (
        <Fragment key={group}>
          <GroupLabel title={t(`credits.groups.${group}`)} />
          <ListGroup>
            {sources.map(({ key, icon, url }) => (
              <LinkRow
                key={key}
                icon={icon}
                title={t(`credits.sources.${key}.title`)}
                subtitle={t(`credits.sources.${key}.text`)}
                url={url}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
