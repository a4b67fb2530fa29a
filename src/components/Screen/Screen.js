import { ScreenFrame } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';

/** The standard screen: scrolling children, and the main action in `footer`. */
export function Screen(bodyProps) {
  return (
    <ScreenFrame>
      <ScrollBody {...bodyProps} />
    </ScreenFrame>
  );
}
