import { ListScreen } from '../../components/Screen/ListScreen';
import { LadderProgressCard } from '../Practice/LadderProgressCard';

/** The Progress half of the Practice tab. `header` is the tab's title and its view switch. */
export function ProgressView({ header }) {
  return (
    <ListScreen
      data={[]}
      header={
        <>
          {header}
          <LadderProgressCard />
        </>
      }
    />
  );
}
