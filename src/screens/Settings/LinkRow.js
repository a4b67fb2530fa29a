import ExternalLink from 'lucide-react-native/icons/external-link';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

/** A ListRow that opens `url` in another app, or shows `failureMessage`. */
export function LinkRow({ url, failureMessage, ...rowProps }) {
  const openUrl = useOpenUrl();

  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ExternalLink} size={18} color="outline" />}
      onPress={() => openUrl(url, failureMessage)}
      {...rowProps}
    />
  );
}
