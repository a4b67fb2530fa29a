import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

/** Shows actions of useSupportActions as rows. */
export function SupportList({ actions }) {
  return (
    <ListGroup>
      {actions.map(({ icon, label, description, onPress }) => (
        <ListRow key={label} icon={icon} title={label} subtitle={description} onPress={onPress} />
      ))}
    </ListGroup>
  );
}
